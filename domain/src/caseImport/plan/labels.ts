import { choicesOf, otherNames, ownNames } from '../../lists/choices'
import { complexIdOf, itemOf } from '../../lists/keeper'
import { LabelIndex } from '../../lists/labelIndex'
import { shelve } from '../../lists/shelves'
import { LIST_KINDS, type ListItem, type ListKind } from '../../model'
import type { NewLabel } from '../../operations/imports/entries'
import type { Reader } from '../../operations/operation'
import { DEFAULTS } from '../../records/table'
import { labelKey } from '../../text/labelKey'

/** A file's label that is likely another spelling of `into`. */
export interface AlikeLabel {
    /** The same each time that the file is planned. */
    key: string
    id: string
    kind: ListKind
    label: string
    into: string
    joined: boolean
}

export const NO_COURT = 'Not allocated'

/** The firm's lists, with the labels that a file adds to them. */
export class Labels implements Pick<Reader, 'get'> {
    readonly alike: AlikeLabel[] = []
    /** Copies, in which a court that the file puts into a complex is there already. */
    private readonly items = new Map<string, ListItem>()
    private readonly names = new Map<string, string[]>()
    private readonly indexes = {} as Record<ListKind, LabelIndex>
    private readonly found = new Map<string, string>()
    private readonly additions = new Map<string, NewLabel>()
    /** Additions that change an existing item, and so are made even if no case is. */
    private readonly needed = new Set<string>()
    private readonly apart: ReadonlySet<string>
    private readonly newId: () => string

    /** `apart` holds the keys of the alike labels that the user keeps separate. */
    constructor(rows: Reader, apart: ReadonlySet<string>, newId: () => string) {
        this.apart = apart
        this.newId = newId
        for (const kind of LIST_KINDS) {
            const items = rows.listOf(kind).map((item) => ({ ...item }))
            for (const item of items) this.items.set(item.id, item)
            this.indexes[kind] = new LabelIndex(rows.listOf('complex'))
            for (const choice of choicesOf(items)) {
                this.indexes[kind].add(choice)
                this.names.set(choice.item.id, [...ownNames(choice.item), ...otherNames(choice)])
            }
        }
    }

    get = ((_, id) => this.items.get(id)) as Reader['get']

    /** The id under which a case stores this label. */
    idOf(kind: ListKind, label: string, complexId?: string): string {
        const key = `${kind}/${complexId}/${label}`
        const id =
            this.found.get(key) ?? this.holderOf(kind, label, complexId)?.id ?? this.place(kind, label, complexId)
        this.found.set(key, id)
        return id
    }

    holderOf(kind: ListKind, label: string, complexId?: string): ListItem | undefined {
        return this.indexes[kind].holderOf(label, complexId)
    }

    hasAliases(id: string): boolean {
        return Boolean(this.additions.get(id)?.aliases ?? itemOf(this, id)?.aliases.length)
    }

    addAlias(id: string, alias: string): void {
        const { kind, label } = this.items.get(id) as ListItem
        if (!this.additions.has(id)) this.needed.add(id)
        this.additions.set(id, { id, kind, label, aliases: [alias] })
    }

    /** What must be added or restored for cases to use these ids. */
    entriesFor(ids: Iterable<string | null | undefined>): NewLabel[] {
        const used = new Set([...ids, ...this.needed])
        const restored: NewLabel[] = []
        for (const id of used) {
            const item = this.items.get(id ?? '')
            used.add(item?.mergedIntoId).add(item?.complexId)
            // A new court has no complex where others have its label. Without those, the next import would give it one.
            const unplaced = item?.kind === 'court' && !item.complexId && this.additions.has(item.id)
            if (unplaced) for (const other of this.indexes.court.alike(item.label)) used.add(other.id)
            if (item?.archived && !item.mergedIntoId) restored.push({ id: item.id, kind: item.kind, label: item.label })
        }
        return [...restored, ...[...this.additions.values()].filter(({ id }) => used.has(id))]
    }

    /** The item that a label may mean. It is `sure` where that item alone has the label as a name, code or alias. */
    private meantBy(
        kind: ListKind,
        label: string,
        complexId: string | undefined,
    ): { keeper?: ListItem; sure?: boolean } {
        if (kind === 'complex' || label === NO_COURT) return {}
        const key = labelKey(label)
        const found = this.indexes[kind].alike(label, complexId)
        const placed = found.filter((item) => item.complexId)
        const alike = complexId && placed.length > 0 ? placed : found
        const named = alike.filter(({ id }) => this.names.get(id)?.some((name) => labelKey(name) === key))
        if (named.length === 1) return { keeper: named[0], sure: true }
        // Without a complex to go by, a label that is like courts in several is like none.
        return new Set(alike.map((item) => complexIdOf(this, item))).size === 1 ? { keeper: alike[0] } : {}
    }

    private place(kind: ListKind, label: string, complexId: string | undefined): string {
        const { keeper, sure } = this.meantBy(kind, label, complexId)
        if (keeper && sure && (keeper.complexId || !complexId)) return keeper.id

        const entry: NewLabel = { id: this.newId(), kind, label, complexId }
        const choice = `${kind}/${itemOf(this, complexId)?.label}/${labelKey(label)}`
        const joined = keeper && !this.apart.has(choice) ? keeper : undefined
        if (keeper && !sure) this.alike.push({ ...entry, key: choice, into: keeper.label, joined: Boolean(joined) })
        const item = {
            ...DEFAULTS.listItems,
            ...entry,
            order: 1e9 + this.items.size,
            mergedIntoId: joined?.id,
        } as ListItem
        this.items.set(item.id, item)
        shelve(this.names, (joined ?? item).id, label)
        this.additions.set(item.id, { ...entry, mergedIntoId: joined?.id })
        if (joined && complexId && !joined.complexId) {
            joined.complexId = complexId
            this.needed.add(item.id)
        }
        this.indexes[kind].add(joined ? { item: joined, merged: [item] } : { item, merged: [] })
        return item.id
    }
}
