import { derivedFields } from '@advocate-diary/domain/caseRules'
import { addDays, weekdayOf } from '@advocate-diary/domain/dates/days'
import type { Case, Client, Hearing, ListItem } from '@advocate-diary/domain/model'
import { derivedHearingId } from '@advocate-diary/domain/operations/hearings/nextHearing'
import type { RowChange } from '@advocate-diary/domain/wire'
import { v4 } from 'uuid'
import { BODIES, COURTS, DEVANAGARI_NAMES, FAMILY_NAMES, GIVEN_NAMES, OUTCOME_NOTES } from './names'

export interface PracticeSize {
    cases: number
    today: string
    /** By default 600, or all of a smaller practice. */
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

const HEARINGS_PER_CASE = 10
const COURTS_TODAY = 6
const SUNDAY = 0

/** Makes a believable practice of any size. The same seed gives the same rows. */
export class Practice {
    private state: number
    private readonly size: Required<PracticeSize>
    private readonly owner: PracticeOwner
    private readonly courts: ListItem[]
    private readonly lists: Record<'caseType' | 'stage' | 'purpose', ListItem[]>

    constructor(size: PracticeSize, owner: PracticeOwner) {
        this.size = { open: 600, hearingsToday: 25, seed: 1, ...size }
        this.state = this.size.seed
        this.owner = owner
        const civil = (kind: string): ListItem[] =>
            owner.listItems
                .filter((item) => item.kind === kind && item.group !== 'criminal')
                .sort((a, b) => a.order - b.order)
        this.lists = { caseType: civil('caseType').slice(0, 12), stage: civil('stage'), purpose: civil('purpose') }
        this.courts = COURTS.map(([label, code], order) => ({
            ...this.stored(),
            kind: 'court',
            label,
            code,
            order,
            archived: false,
            note: null,
            group: null,
            aliases: [],
            mergedIntoId: null,
            mergedOnAdd: false,
            complexId: null,
        }))
    }

    /** The courts, then each case with its client and hearings: finished cases first, as in a real diary. */
    *rows(): Generator<RowChange> {
        for (const row of this.courts) yield { entity: 'listItems', row }
        let client: Client | undefined
        for (let index = this.size.cases - 1; index >= 0; index--) {
            if (!client || this.below(3) > 0) {
                client = this.client()
                yield { entity: 'clients', row: client }
            }
            const { matter, hearings } = this.matter(index, client)
            yield { entity: 'cases', row: matter }
            for (const row of hearings) yield { entity: 'hearings', row }
        }
    }

    /** A whole number from 0 up to `bound`, by a linear congruential step. */
    private below(bound: number): number {
        this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0
        return Math.floor((this.state / 2 ** 32) * bound)
    }

    private one<T>(choices: readonly T[]): T {
        return choices[this.below(choices.length)] as T
    }

    private stored(): Pick<ListItem, 'id' | 'seq' | 'firmId' | 'updatedAt'> {
        const id = v4({ random: Uint8Array.from({ length: 16 }, () => this.below(256)) })
        return { id, seq: 0, firmId: this.owner.firmId, updatedAt: `${addDays(this.size.today, -2)}T00:00:00.000Z` }
    }

    private person(): string {
        return this.below(40) === 0 ? this.one(DEVANAGARI_NAMES) : `${this.one(GIVEN_NAMES)} ${this.one(FAMILY_NAMES)}`
    }

    private client(): Client {
        return {
            ...this.stored(),
            ownerId: this.owner.ownerId,
            name: this.person(),
            // Nobody's number: the range is not in use, so a demo cannot text a real person.
            phone: `+9155550${String(this.below(100_000)).padStart(5, '0')}`,
            email: null,
            address: null,
            notes: '',
            deletedAt: null,
        }
    }

    private sittingDay(date: string): string {
        return weekdayOf(date) === SUNDAY ? addDays(date, 1) : date
    }

    /** Oldest first, over about three years. An open case's last date is still to come. */
    private dates(index: number): string[] {
        const { today, open, hearingsToday } = this.size
        const ahead = index < hearingsToday ? 0 : 1 + this.below(30)
        const last = addDays(today, index < open ? ahead : -(40 + this.below(3_000)))
        const dates = [last === today ? today : this.sittingDay(last)]
        for (let date = last; dates.length < HEARINGS_PER_CASE; ) {
            date = addDays(date, -(35 + this.below(170)))
            dates.unshift(this.sittingDay(date))
        }
        return dates
    }

    private matter(index: number, client: Client): { matter: Case; hearings: Hearing[] } {
        const { open, hearingsToday } = this.size
        const dates = this.dates(index)
        const filingDate = addDays(dates[0] as string, -14)
        const type = this.one(this.lists.caseType)
        const opposingParty = this.below(3) === 0 ? this.one(BODIES) : this.person()
        const petitioner = this.below(3) > 0
        const lastStage = 2 + this.below(this.lists.stage.length - 5)
        const court = index < hearingsToday ? (this.courts[index % COURTS_TODAY] as ListItem) : this.one(this.courts)
        const matter: Case = {
            ...this.stored(),
            cnr: null,
            otherNumbers: [],
            ownerId: this.owner.ownerId,
            caseNumber: `${type.code ?? 'No.'} ${1 + this.below(4_000)}/${filingDate.slice(0, 4)}`,
            title: petitioner ? `${client.name} v. ${opposingParty}` : `${opposingParty} v. ${client.name}`,
            courtId: court.id,
            caseTypeId: type.id,
            stageId: this.lists.stage[lastStage]?.id ?? null,
            clientId: client.id,
            clientSide: petitioner ? 'petitioner' : 'respondent',
            opposingParty,
            opposingLawyerName: index < open && this.below(50) === 0 ? null : `Adv. ${this.person()}`,
            opposingLawyerPhone: null,
            filingDate,
            status: index < open ? 'open' : 'disposed',
            visibility: 'private',
            notes: '',
            incomplete: false,
            activeUntil: '',
            deletedAt: null,
        }
        const hearings = this.hearings(matter, dates, lastStage)
        return { matter: { ...matter, ...derivedFields(matter, hearings) }, hearings }
    }

    private hearings(matter: Case, dates: readonly string[], lastStage: number): Hearing[] {
        const stored = this.stored()
        let nextId = stored.id
        return dates.map((date, at) => {
            const id = nextId
            nextId = derivedHearingId(id)
            const last = at === dates.length - 1
            const waiting = last && matter.status === 'open'
            const stage = Math.round((lastStage * (at + 1)) / dates.length)
            return {
                ...stored,
                id,
                ownerId: matter.ownerId,
                caseId: matter.id,
                date,
                time: null,
                itemNumber: date <= this.size.today ? String(1 + this.below(80)) : null,
                purposeId: this.lists.purpose[Math.min(stage + 2, this.lists.purpose.length - 1)]?.id ?? null,
                state: waiting ? 'scheduled' : this.below(3) === 0 && !last ? 'adjourned' : 'done',
                outcome: waiting || this.below(2) === 0 ? null : this.one(OUTCOME_NOTES),
                outcomeAt: waiting ? null : `${date}T09:00:00.000Z`,
                nextHearingId: last ? null : nextId,
                courtId: waiting ? null : matter.courtId,
                stageId: waiting ? null : (this.lists.stage[stage]?.id ?? null),
                cancelledWithCase: false,
            }
        })
    }
}
