import { derivedFields } from '@advocate-diary/domain/caseRules'
import { addDays } from '@advocate-diary/domain/dates/days'
import type { Case, Client, Entity, Hearing, ListItem, NewFields, Rows } from '@advocate-diary/domain/model'
import { derivedHearingId } from '@advocate-diary/domain/operations/hearings/nextHearing'
import { create } from '@advocate-diary/domain/operations/operation'
import type { RowChange } from '@advocate-diary/domain/wire'
import { v4 } from 'uuid'
import { CITY_COMPLEXES, COMPLEXES } from './courts'
import { hearingDates } from './hearingDates'
import { BODIES, DEVANAGARI_NAMES, FAMILY_NAMES, GIVEN_NAMES, OUTCOME_NOTES } from './names'
import { Random } from './random'

export interface PracticeSize {
    cases: number
    today: string
    /** By default 631, or all of a smaller practice. */
    open?: number
    hearingsToday?: number
    seed?: number
}

export interface PracticeOwner {
    firmId: string
    ownerId: string
    /** The firm's starter case types, stages and purposes. */
    listItems: readonly ListItem[]
}

/** A district-court advocate's cases in a city, finished ones included. */
export const CITY_CASES = 1_336

const COURTS_TODAY = 22
const COURTS_WITH_LIVE_CASES = 175

interface Court {
    item: ListItem
    /** Of its cases' CNRs. */
    prefix: string
}

interface Listing {
    court: Court
    dates: string[]
}

/** Makes a practice of any size, shaped like a city advocate's. The same seed gives the same rows. */
export class Practice {
    private readonly random: Random
    private readonly size: Required<PracticeSize>
    private readonly owner: PracticeOwner
    private readonly updatedAt: string
    private readonly complexes: ListItem[] = []
    private readonly courts: Court[] = []
    private readonly cityCourts: number
    private readonly lists: Record<'caseType' | 'stage' | 'purpose', ListItem[]>

    constructor(size: PracticeSize, owner: PracticeOwner) {
        this.size = { open: 631, hearingsToday: 31, seed: 1, ...size }
        this.random = new Random(this.size.seed)
        this.owner = owner
        this.updatedAt = `${addDays(size.today, -2)}T00:00:00.000Z`
        const civil = (kind: string): ListItem[] =>
            owner.listItems
                .filter((item) => item.kind === kind && item.group !== 'criminal')
                .sort((a, b) => a.order - b.order)
        this.lists = { caseType: civil('caseType').slice(0, 12), stage: civil('stage'), purpose: civil('purpose') }
        // A small practice has few courts.
        const most = Math.max(10, size.cases / 2)
        this.cityCourts = Math.min(Math.floor(most), CITY_COMPLEXES.flatMap(({ courts }) => courts).length)
        for (const [order, { name, prefix, courts }] of COMPLEXES.entries()) {
            const labels = courts.slice(0, most - this.courts.length)
            if (labels.length === 0) break
            const complex = this.row('listItems', { kind: 'complex', label: name, order, aliases: [prefix] })
            this.complexes.push(complex)
            for (const label of labels) {
                const item = this.row('listItems', {
                    kind: 'court',
                    label,
                    order: this.courts.length,
                    complexId: complex.id,
                })
                this.courts.push({ item, prefix })
            }
        }
    }

    /** The courts, then each case with its client and hearings: finished cases first, as in a real diary. */
    *rows(): Generator<RowChange> {
        for (const row of [...this.complexes, ...this.courts.map(({ item }) => item)])
            yield { entity: 'listItems', row }
        let client: Client | undefined
        let listing: Listing | undefined
        let matter: Case | undefined
        for (let index = this.size.cases - 1; index >= 0; index--) {
            const earlier: Listing | undefined = listing
            listing = this.listing(index, earlier)
            if (!client || (listing !== earlier && this.random.below(3) > 0)) {
                client = this.client()
                yield { entity: 'clients', row: client }
            }
            matter = this.matter(index, client, listing, matter)
            const hearings = this.hearings(matter, listing.dates)
            yield { entity: 'cases', row: { ...matter, ...derivedFields(matter, hearings) } }
            for (const row of hearings) yield { entity: 'hearings', row }
        }
    }

    private newId(): string {
        return v4({ random: Uint8Array.from({ length: 16 }, () => this.random.below(256)) })
    }

    private row<E extends Entity>(entity: E, given: NewFields<E>, id = this.newId()): Rows[E] {
        const { firmId, ownerId } = this.owner
        const stored = { id, seq: 0, updatedAt: this.updatedAt, firmId, ...(entity !== 'listItems' && { ownerId }) }
        return Object.assign(stored, create(entity, id, given).fields) as Rows[E]
    }

    private person(): string {
        const { random } = this
        return random.below(40) === 0
            ? random.one(DEVANAGARI_NAMES)
            : `${random.one(GIVEN_NAMES)} ${random.one(FAMILY_NAMES)}`
    }

    private client(): Client {
        // Nobody's number: the range is not in use, so a demo cannot text a real person.
        const phone = `+9155550${String(this.random.below(100_000)).padStart(5, '0')}`
        return this.row('clients', { name: this.person(), phone })
    }

    /** Today's courts are spread over the city's complexes, and the last is in a town. */
    private courtToday(index: number): Court {
        const place = index % COURTS_TODAY
        const last = Math.min(this.cityCourts, this.courts.length - 1)
        return this.courts[Math.floor((place * last) / (COURTS_TODAY - 1))] as Court
    }

    /** Where and when a case is heard. About one live case in seven travels with another. */
    private listing(index: number, earlier: Listing | undefined): Listing {
        const { random, courts, cityCourts } = this
        const { today, open, hearingsToday } = this.size
        const last = index < hearingsToday ? 'today' : index < open ? 'pending' : 'past'
        // Today's pairs are among the courts that have two hearings, so that no court is left out.
        const travels = last === 'today' ? index === 2 || index === 6 : index % 15 === 0 && index !== open - 1
        if (earlier && travels && index !== hearingsToday - 1) return earlier
        const towns = (last === 'past' ? courts.length : Math.min(courts.length, COURTS_WITH_LIVE_CASES)) - cityCourts
        const any = towns > 0 && random.below(6) === 0 ? cityCourts + random.below(towns) : random.below(cityCourts)
        return {
            court: last === 'today' ? this.courtToday(index) : (courts[any] as Court),
            dates: hearingDates(random, today, last),
        }
    }

    private matter(index: number, client: Client, { court, dates }: Listing, earlier: Case | undefined): Case {
        const { random, lists } = this
        const open = index < this.size.open
        const filingDate = addDays(dates[0] as string, -14)
        const year = filingDate.slice(0, 4)
        const type = random.one(lists.caseType)
        const opposingParty = random.below(3) === 0 ? random.one(BODIES) : this.person()
        const petitioner = random.below(3) > 0
        const number = 1 + ((index * 1_237) % 4_001) + 4_001 * Math.floor(index / 4_001)
        const namesake = index % 100 === 50 && earlier?.courtId !== court.item.id ? earlier : undefined
        return this.row('cases', {
            caseNumber: namesake?.caseNumber ?? `${type.code ?? 'No.'} ${number}/${year}`,
            cnr: `${court.prefix}${String(index + 1).padStart(6, '0')}${year}`,
            title: petitioner ? `${client.name} v. ${opposingParty}` : `${opposingParty} v. ${client.name}`,
            courtId: court.item.id,
            caseTypeId: namesake?.caseTypeId ?? type.id,
            stageId: lists.stage[2 + random.below(lists.stage.length - 5)]?.id,
            clientId: client.id,
            clientSide: petitioner ? 'petitioner' : 'respondent',
            opposingParty,
            opposingLawyerName: open && random.below(50) === 0 ? null : `Adv. ${this.person()}`,
            filingDate,
            status: open ? 'open' : 'disposed',
        })
    }

    private hearings(matter: Case, dates: readonly string[]): Hearing[] {
        const { random, lists } = this
        const lastStage = lists.stage.findIndex(({ id }) => id === matter.stageId)
        let nextId = this.newId()
        return dates.map((date, at) => {
            const id = nextId
            nextId = derivedHearingId(id)
            const last = at === dates.length - 1
            const stage = Math.round((lastStage * (at + 1)) / dates.length)
            const listed = {
                caseId: matter.id,
                date,
                itemNumber: date <= this.size.today ? String(1 + random.below(80)) : null,
                purposeId: lists.purpose[Math.min(stage + 2, lists.purpose.length - 1)]?.id,
            }
            if (last && matter.status === 'open') return this.row('hearings', listed, id)
            const recorded: NewFields<'hearings'> = {
                ...listed,
                state: random.below(3) === 0 && !last ? 'adjourned' : 'done',
                outcome: random.below(2) === 0 ? null : random.one(OUTCOME_NOTES),
                outcomeAt: `${date}T09:00:00.000Z`,
                nextHearingId: last ? null : nextId,
                ending: last ? 'disposed' : 'nextDate',
                courtId: matter.courtId,
                stageId: lists.stage[stage]?.id,
            }
            return this.row('hearings', recorded, id)
        })
    }
}
