import { addDays } from '../../../dates/days'

/** How often a simulated user edits deadlines, and with what input. */
export function simulatedDeadlines({ id, mine, pick, chance, today, mark }) {
    const someDay = () => addDays(today, pick([7, 14, 30]))
    const onDeadline = (fields) => {
        const deadline = pick(mine('deadlines'))
        return deadline && { id: deadline.id, ...fields }
    }
    return {
        createDeadline: [1, () => ({ id, caseId: pick(mine('cases'))?.id, dueOn: someDay(), text: mark() })],
        updateDeadline: [1, () => onDeadline(pick([{ done: chance(0.5) }, { dueOn: someDay() }]))],
        deleteDeadline: [1, () => onDeadline({})],
    }
}
