import type { Days } from '../../closures/closedDays'
import { invalid } from '../../refusal'

/** Refuses days that are neither a weekday nor a whole range, or whose range ends before it starts. */
export function checkDays({ startsOn, endsOn, weekday = null, weeks = [] }: Partial<Days>): void {
    if (weekday === null && weeks.length > 0) throw invalid('weekday', 'Choose the day of the week.')
    if (weekday === null && !startsOn) throw invalid('startsOn', 'Give the first day.')
    if (weekday === null && !endsOn) throw invalid('endsOn', 'Give the last day.')
    if (startsOn && endsOn && endsOn < startsOn) throw invalid('endsOn', 'The last day cannot be before the first.')
}
