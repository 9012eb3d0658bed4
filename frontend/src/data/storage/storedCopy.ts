import type { Change, FeedPage, RowChange } from '@advocate-diary/domain/wire'
import type { Host, TextStore } from '../host'
import { KNOWN_FIELDS } from '../rows/knownRows'
import type { LocalCopy } from '../rows/localCopy'
import { editedRows, isBygone, rootOf, type SortedRows, splitCurrent } from './currentRows'
import { isReadLast, type RowTest, Segments } from './segments'
import { readJson } from './stores'

/** How far into the feed a set of rows reaches. */
export type Place = Pick<FeedPage, 'nextCursor' | 'phase' | 'position' | 'epoch'>

/** Written after the segments that it names, so a crash leaves either the old copy or the new one. */
interface Manifest {
    format: number
    /** Changes when rows leave the copy, which tells other tabs to read it whole. */
    generation: string
    place: Place
    /** The `KNOWN_FIELDS` that the copy has of every row up to its place. Without them it is loaded afresh. */
    fields?: string
    current: string[]
    history: string[]
    /** How often `current` has been added to since it was last packed. */
    appended: number
    /** The store was full, so history is not kept and the next start loads afresh. */
    currentOnly: boolean
    /** Some segments hold stopgaps: rows of the old copy, numbered 0, that serve until the new one is whole. */
    stopgaps?: boolean
}

const MANIFEST = 'manifest'
const PACK_AFTER = 60

/** Keeps the backend's rows on the device, as a log of segments. Callers run one method at a time. */
export class StoredCopy {
    /** Where the rows in memory reach. */
    place: Place | undefined
    /** Whether the diary must be loaded afresh. */
    outdated = true
    /** Whether the store lags behind memory, because it refused a write. */
    behind = false
    /** Whether some of the current rows could not be read. */
    torn = false
    /** Whether the current cases' bygone hearings are still to be read. */
    todayOnly = false
    private manifest: Manifest | undefined
    private swept = false
    private readonly seen = new Set<string>()
    private readonly store: TextStore
    private readonly segments: Segments
    private readonly copy: LocalCopy
    private readonly host: Host

    constructor(store: TextStore, copy: LocalCopy, host: Host) {
        this.store = store
        this.segments = new Segments(store, host.newId)
        this.copy = copy
        this.host = host
    }

    get placeOnDisk(): Place | undefined {
        return this.manifest?.place
    }

    get currentOnly(): boolean {
        return this.manifest?.currentOnly ?? false
    }

    /** Reads the current rows that memory lacks: all at a start, and later what another tab stored. */
    async readCurrent(todayOnly = false): Promise<void> {
        const stored = await readJson<Manifest>(this.store, MANIFEST)
        if (stored?.place && Array.isArray(stored.current) && Array.isArray(stored.history)) {
            if (this.todayOnly || JSON.stringify(stored) !== JSON.stringify(this.manifest))
                await this.follow(stored, todayOnly)
        } else if (this.todayOnly) this.outdated = true
        this.todayOnly = todayOnly && Boolean(this.manifest?.current.some(isReadLast))
    }

    private async follow(stored: Manifest, todayOnly: boolean): Promise<void> {
        // History that was dropped before this tab read it can only be fetched again.
        if (stored.currentOnly && (this.todayOnly || this.unreadHistory().length > 0)) this.outdated = true
        // A copy without history cannot take the place of the one in memory. It only adds its newer rows.
        const kept = stored.currentOnly && !this.outdated ? this.place : undefined
        const afresh = !kept && stored.generation !== this.manifest?.generation
        if (afresh) {
            this.seen.clear()
            this.outdated = stored.currentOnly || stored.fields !== KNOWN_FIELDS
        }
        this.place = kept ?? stored.place
        this.manifest = stored
        if (kept && (stored.place.position <= kept.position || stored.place.epoch !== kept.epoch)) return
        const keys = todayOnly ? stored.current.filter((key) => !isReadLast(key)) : stored.current
        const batches = await Promise.all(keys.map((key) => this.readOnce(key)))
        this.torn = batches.includes(undefined) || (this.torn && !afresh)
        this.copy.receive(([] as Change[]).concat(...batches.map((batch) => batch ?? [])), afresh)
    }

    get holdsHistory(): boolean {
        return Boolean(this.manifest?.history.length)
    }

    unreadHistory(): string[] {
        return this.manifest?.history.filter((key) => !this.seen.has(key)) ?? []
    }

    async readHistory(key: string): Promise<void> {
        this.copy.receive((await this.readOnce(key)) ?? [])
    }

    /** Replaces the whole copy with a first sync's current rows, and stopgaps for those that are still to come. */
    async replace(rows: readonly RowChange[], stopgaps: readonly RowChange[], place: Place): Promise<void> {
        this.place = place
        this.torn = this.outdated = false
        this.copy.receive([...rows, ...stopgaps], true)
        await this.guarded(async () => {
            const fresh = { ...this.fresh(place, await this.writeCurrent(rows)), stopgaps: stopgaps.length > 0 }
            await this.commit(await this.extended(fresh, this.split(stopgaps)), true)
        })
    }

    async append(changes: readonly Change[], place: Place, part: keyof SortedRows): Promise<void> {
        // Another tab may have made room while these changes were on their way.
        if ((await readJson<Manifest>(this.store, MANIFEST))?.currentOnly) await this.readCurrent()
        const from = this.place?.nextCursor
        this.place = place
        this.copy.receive(changes)
        const { manifest } = this
        if (this.behind || !manifest) return this.keepCurrentOnly()
        if (!this.swept) await this.sweepAfterCrash(manifest)
        const stored = manifest.place.nextCursor
        if (stored === place.nextCursor && (stored !== from || changes.length === 0)) return
        // Tabs that share a full store each follow the feed, so these changes may not carry on from what it holds.
        if (stored !== from) return this.keepCurrentOnly()
        await this.guarded(async () => {
            const rows = changes.filter(
                (change): change is RowChange =>
                    'row' in change && !!this.copy.tables.get(change.entity, change.row.id),
            )
            // A first sync sends the hearings of a case that changed meanwhile with the history, active or not.
            const sorted = part === 'history' ? this.split(rows) : { current: rows, history: [] }
            const next = await this.extended(await this.scrubbed({ ...manifest, place }, changes), sorted)
            const pack = next.appended > PACK_AFTER
            await this.commit(pack ? await this.packed(next) : next, pack || next.generation !== manifest.generation)
        })
    }

    /** Drops rows unasked by the feed, so the diary must then be loaded afresh. It needs no room in the store. */
    async strikeOut(isGone: RowTest): Promise<void> {
        const { manifest, copy } = this
        const removals = copy
            .backendRows()
            .flatMap((one) => (isGone(one) ? { entity: one.entity, id: one.row.id } : []))
        if (removals.length === 0) return
        this.outdated = true
        copy.receive(removals)
        if (!manifest) return
        await this.commit({ ...manifest, fields: undefined, generation: this.host.newId() }, false)
        await this.segments.strikeOut([...manifest.current, ...manifest.history], isGone)
    }

    /** Without history, an old case or client is added to the store when an edit needs that row. */
    async keepEdited(): Promise<void> {
        const { manifest } = this
        if (!manifest?.currentOnly) return
        const current = await this.segments.lacking(manifest.current, editedRows(this.copy))
        if (current.length > 0) await this.commit(await this.extended(manifest, { current, history: [] }), false)
    }

    /** Gives up the stored history, to keep room for today's rows and the edit queue. The next start loads afresh. */
    async dropHistory(): Promise<void> {
        const { manifest } = this
        await this.segments.keepOnly(manifest?.current ?? [])
        if (manifest && !manifest.currentOnly)
            await this.commit(this.fresh(manifest.place, manifest.current, true), false)
    }

    /** Only for all the current rows at once, or a start would first show an older version of one. */
    private writeCurrent(rows: readonly RowChange[]): Promise<string[]> {
        return this.segments.writeApart(rows, isBygone(this.copy, this.host.now()))
    }

    /** Undefined for a damaged segment, after which the diary is loaded afresh. */
    private async readOnce(key: string): Promise<Change[] | undefined> {
        if (this.seen.has(key)) return []
        this.seen.add(key)
        return this.segments.read(key).catch(() => {
            this.outdated = true
            return undefined
        })
    }

    private split(rows: readonly RowChange[]): SortedRows {
        return splitCurrent(rows, this.copy, this.host.now())
    }

    private fresh(place: Place, current: string[], currentOnly = false): Manifest {
        const generation = this.host.newId()
        return { format: 2, generation, place, fields: KNOWN_FIELDS, current, history: [], appended: 0, currentOnly }
    }

    private async extended(manifest: Manifest, { current, history }: SortedRows): Promise<Manifest> {
        return {
            ...manifest,
            current: [...manifest.current, ...(await this.segments.write(current))],
            history: [...manifest.history, ...(manifest.currentOnly ? [] : await this.segments.write(history))],
            appended: manifest.appended + Math.sign(current.length),
        }
    }

    /** A removed row must leave the disk as well as the screen. Stopgaps leave once the history has arrived. */
    private async scrubbed(manifest: Manifest, changes: readonly Change[]): Promise<Manifest> {
        const ids = new Set(changes.flatMap((change) => ('row' in change ? [] : change.id)))
        const spent = Boolean(manifest.stopgaps) && manifest.place.phase === 'live'
        if (ids.size === 0 && !spent) return manifest
        const isGone: RowTest = ({ entity, row }) =>
            (ids.has(row.id) || ids.has(rootOf(row)) || (spent && row.seq === 0)) &&
            this.copy.backendRow(entity, row.id)?.seq !== row.seq
        const current = await this.segments.without(manifest.current, isGone)
        const history = await this.segments.without(manifest.history, isGone)
        return { ...manifest, generation: this.host.newId(), current, history, stopgaps: manifest.stopgaps && !spent }
    }

    /** Folds the appended segments into few, and moves rows that are no longer current to history. */
    private async packed(manifest: Manifest): Promise<Manifest> {
        const logged = (await Promise.all(manifest.current.map((key) => this.segments.read(key)))).flat()
        const ids = new Set(logged.map(({ row }) => row.id))
        const { current, history } = this.split(this.copy.backendRows())
        const aged = manifest.currentOnly ? [] : await this.segments.write(history.filter(({ row }) => ids.has(row.id)))
        return {
            ...manifest,
            current: await this.writeCurrent(current),
            history: [...manifest.history, ...aged],
            appended: 0,
        }
    }

    private async commit(manifest: Manifest, sweep: boolean): Promise<void> {
        await this.store.set(MANIFEST, JSON.stringify(manifest))
        const keys = [...manifest.current, ...manifest.history]
        this.manifest = manifest
        if (manifest.place === this.place) this.behind = false
        for (const key of keys) this.seen.add(key)
        if (sweep) await this.segments.keepOnly(keys)
    }

    /** A crash just after a manifest was written leaves the old segments, which may hold a case since unshared. */
    private async sweepAfterCrash({ current, history }: Manifest): Promise<void> {
        this.swept = true
        await this.segments.keepOnly([...current, ...history]).catch(() => undefined)
    }

    private guarded(write: () => Promise<void>): Promise<void> {
        return write().catch(() => this.keepCurrentOnly())
    }

    /** After a refused write: stores the current rows alone, or failing that still takes unshared ones off the disk. */
    private async keepCurrentOnly(): Promise<void> {
        const { place } = this
        try {
            await this.dropHistory()
            if (!place) return
            const { current } = this.split(this.copy.backendRows())
            const keys = await this.segments.write(current).catch(() => undefined)
            await (keys ? this.commit(this.fresh(place, keys, true), true) : this.mendInPlace(current, place))
        } catch {
            this.behind = true
            const kept = this.manifest?.current ?? []
            await this.segments.keepOnly(kept).catch(() => undefined)
            await this.segments.strikeOut(kept, (change) => this.copy.isWithdrawn(change)).catch(() => undefined)
        }
    }

    /** For a store with no room for a second copy of the current rows: adds what it lacks, and takes out the rest. */
    private async mendInPlace(rows: readonly RowChange[], place: Place): Promise<void> {
        const kept = this.manifest?.current ?? []
        await this.segments.keepOnly(kept)
        const added = await this.segments.write(await this.segments.lacking(kept, rows))
        await this.commit(this.fresh(place, [...kept, ...added], true), false)
        await this.segments.narrowTo(kept, rows)
    }
}
