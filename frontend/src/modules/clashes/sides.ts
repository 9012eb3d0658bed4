import { hasLaterOutcome, isScheduled } from '@advocate-diary/domain/caseRules'
import { clockTime, shortDate } from '@advocate-diary/domain/dates/display'
import { endingOf, nextDateOf } from '@advocate-diary/domain/hearings/timeline'
import type { Case, Clash, Hearing } from '@advocate-diary/domain/model'
import { hearingOfClash, isNextDate } from '@advocate-diary/domain/operations/clashes/resolveClash'
import { resultOf } from '@advocate-diary/domain/operations/hearings/nextHearing'
import type { Diary } from '@/src/data/diary'
import type { DiaryRows } from '@/src/data/rows/tables'
import { i18n } from '@/src/locales/i18n'
import { joinFacts } from '@/src/modules/kit/facts'

export interface Side {
    /** The date or ending. Empty where only the notes differ. */
    result: string
    notes: string | null
}

/** A clash beside what the diary has now. */
export interface Sides {
    clash: Clash
    matter: Case
    kind: 'date' | 'ending' | 'notes'
    /** The day of the hearing whose outcome or notes are in question. */
    heardOn: string | undefined
    diary: Side
    other: Side
    /** An ending cannot be changed once a later hearing has an outcome. */
    canReplace: boolean
    canKeepBoth: boolean
}

function listedOn(dates: readonly Pick<Hearing, 'date' | 'time'>[]): string {
    const days = dates.map(({ date, time }) => joinFacts(shortDate(date), time && clockTime(time)))
    return i18n.t('clashes.listed', { dates: days.join(', ') })
}

function resultInDiary(matter: Case, hearing: Hearing | undefined, rows: DiaryRows): string {
    const hearings = rows.hearingsOf(matter.id)
    if (matter.deletedAt) return i18n.t('clashes.ending.deleted')
    if (matter.status !== 'open') return i18n.t(`clashes.ending.${matter.status}`)
    if (hearing?.state === 'cancelled') return i18n.t('clashes.cancelledOn', { date: shortDate(hearing.date) })
    if (!hearing || isScheduled(hearing)) {
        const scheduled = hearing ? [hearing] : hearings.filter(isScheduled).sort((a, b) => (a.date < b.date ? -1 : 1))
        return scheduled.length > 0 ? listedOn(scheduled) : i18n.t('clashes.ending.nextDate')
    }
    const next = resultOf(hearing, rows)?.next?.date ?? nextDateOf(hearing, hearings)
    if (next) return i18n.t('clashes.next', { date: shortDate(next) })
    return i18n.t(`clashes.ending.${endingOf(hearing, matter, hearings)}`)
}

function resultInClash(clash: Clash, hearing: Hearing | undefined, hearings: readonly Hearing[]): string {
    const { date, time, ending } = clash
    if (!date) return ending && ending !== 'nextDate' ? i18n.t(`clashes.ending.${ending}`) : ''
    if (hearing && isNextDate(clash, hearing, hearings)) return i18n.t('clashes.next', { date: shortDate(date) })
    return listedOn([{ date, time }])
}

function sidesOf(clash: Clash, matter: Case, rows: DiaryRows): Sides {
    const hearing = hearingOfClash(clash, rows)
    const hearings = rows.hearingsOf(matter.id)
    const result = resultInClash(clash, hearing, hearings)
    const kind = clash.date ? 'date' : result ? 'ending' : 'notes'
    const notes = clash.hearingId ? hearing?.outcome : matter.notes
    return {
        clash,
        matter,
        kind,
        heardOn: hearing && (kind === 'notes' || resultOf(hearing, rows)) ? hearing.date : undefined,
        diary: { result: result && resultInDiary(matter, hearing, rows), notes: (clash.notes && notes) || null },
        other: { result, notes: clash.notes },
        canReplace: kind !== 'ending' || !hearing || !hasLaterOutcome(hearing, hearings),
        canKeepBoth: kind === 'date' ? !matter.deletedAt && hearings.some(isScheduled) : Boolean(clash.notes && notes),
    }
}

/** The open clashes, with the nearest date first. */
export function openClashes({ rows }: Diary): Sides[] {
    const keyOf = ({ date, caseId, id }: Clash): string => `${date ?? 'none'} ${caseId} ${id}`
    return [...rows.rowsWith('clashes', 'status', 'open')]
        .sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1))
        .flatMap((clash) => {
            const matter = rows.get('cases', clash.caseId)
            return matter ? sidesOf(clash, matter, rows) : []
        })
}
