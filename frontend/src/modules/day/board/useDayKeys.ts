import { isRecorded } from '@advocate-diary/domain/caseRules'
import type { CourtDay, DayEntry } from '@advocate-diary/domain/dayList'
import type { Hearing } from '@advocate-diary/domain/model'
import { useEffect, useMemo, useRef, useState } from 'react'

/** Long enough for the tap that ended the typing to land before rows move. */
const SETTLE_MS = 500

interface Control {
    focus(): void
}

/** A hearing that has just been moved has, for a moment, a row in two days. */
type Listing = Pick<Hearing, 'id' | 'date'>

function keyOf({ id, date }: Listing): string {
    return `${date} ${id}`
}

/** What the rows of a day use to pass the keyboard along. It never changes, so it leaves rows memoised. */
export interface DayKeys {
    itemRef(hearing: Listing, control: Control | null): void
    outcomeRef(hearing: Listing, control: Control | null): void
    holdOrder(): void
    releaseOrder(): void
    /** Moves to the item number below (1) or above (-1). False at the end of the list. */
    stepItem(hearingId: string, step: 1 | -1): boolean
    /** Moves to the first hearing from this one on that awaits its outcome. */
    focusOutcome(hearingId: string): void
}

function inHeldOrder(courts: CourtDay[], held: string[] | null): CourtDay[] {
    if (!held) return courts
    const places = new Map(held.map((id, place) => [id, place]))
    const placeOf = ({ hearing }: DayEntry): number => places.get(hearing.id) ?? held.length
    return courts.map((court) => ({
        ...court,
        entries: [...court.entries].sort((a, b) => placeOf(a) - placeOf(b)),
    }))
}

/** Item numbers decide the order, so rows are held in place for as long as those are being typed. */
export function useDayKeys(sorted: CourtDay[]): { courts: CourtDay[]; keys: DayKeys } {
    const [held, setHeld] = useState<string[] | null>(null)
    const courts = useMemo(() => inHeldOrder(sorted, held), [sorted, held])
    const shown = useRef<DayEntry[]>([])
    const settling = useRef<ReturnType<typeof setTimeout>>(undefined)
    useEffect(() => {
        shown.current = courts.flatMap(({ entries }) => entries)
    }, [courts])

    const keys = useMemo<DayKeys>(() => {
        const items = new Map<string, Control>()
        const outcomes = new Map<string, Control>()
        const ids = (): string[] => shown.current.map(({ hearing }) => hearing.id)
        return {
            itemRef: (row, control) => void (control ? items.set(keyOf(row), control) : items.delete(keyOf(row))),
            outcomeRef: (row, control) =>
                void (control ? outcomes.set(keyOf(row), control) : outcomes.delete(keyOf(row))),
            holdOrder(): void {
                clearTimeout(settling.current)
                setHeld(ids())
            },
            releaseOrder(): void {
                clearTimeout(settling.current)
                settling.current = setTimeout(() => setHeld(null), SETTLE_MS)
            },
            stepItem(id: string, step: 1 | -1): boolean {
                const editable = shown.current.filter(({ hearing }) => items.has(keyOf(hearing)))
                const next = editable[editable.findIndex(({ hearing }) => hearing.id === id) + step]
                if (next) items.get(keyOf(next.hearing))?.focus()
                return !!next
            },
            focusOutcome(id: string): void {
                const rest = shown.current.slice(ids().indexOf(id))
                const waiting = rest.find(({ hearing }) => !isRecorded(hearing) && outcomes.has(keyOf(hearing)))
                const next = waiting ?? rest.find(({ hearing }) => hearing.id === id)
                if (next) outcomes.get(keyOf(next.hearing))?.focus()
            },
        }
    }, [])
    return { courts, keys }
}
