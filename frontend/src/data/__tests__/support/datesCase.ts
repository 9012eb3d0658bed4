import { hearingsListedOn } from '@advocate-diary/domain/dayList'
import { isListed, looseEndsOf, tentativeHearings } from '@advocate-diary/domain/hearings/listed'
import { timelineOf } from '@advocate-diary/domain/hearings/timeline'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { expect } from 'vitest'
import { addCase, HOUR, openPractice, syncAll, TODAY } from './practice'

export const [EARLIER, MARCH, APRIL, MAY] = ['2027-03-08', '2027-03-27', '2027-04-03', '2027-05-04']

/** One device's hands and eyes on a case. Each edit is made an hour after the last. */
export function handsOn(device, caseId, clock) {
    const { diary } = device
    const { rows } = diary
    const on = (date) => hearingsListedOn(rows, date, null).find((one) => one.caseId === caseId)
    return {
        device,
        on,
        do(name, input) {
            clock.now += HOUR
            return diary.perform(
                OPERATIONS.find((operation) => operation.name === name),
                input,
            )
        },
        record(fields) {
            return this.do('recordOutcome', { id: on(TODAY).id, ...fields })
        },
        add(date, fields) {
            return this.do('createHearing', { id: diary.newId(), caseId, date, ...fields })
        },
        move(from, date) {
            return this.do('updateHearing', { id: on(from).id, date })
        },
        matter: () => rows.get('cases', caseId),
        looseEnds: () => looseEndsOf(rows, diary.userId, TODAY),
        /** The dates to come that are listed and reminded. */
        dates: () =>
            [...rows.scheduledHearings(), ...tentativeHearings(rows)]
                .filter((one) => one.caseId === caseId && isListed(one, rows))
                .map(({ date }) => date)
                .sort(),
        timeline: () =>
            timelineOf(rows.get('cases', caseId), rows.hearingsOf(caseId)).map(
                ({ date, hearing, movedTo, ending, nextDate }) =>
                    (movedTo ? [date, 'moved to', movedTo] : [date, hearing.state, ending, nextDate])
                        .filter(Boolean)
                        .join(' '),
            ),
    }
}

/** A case that is listed today, on one user's two devices. `sync` ends with both alike and nothing refused. */
export async function caseOnTwoDevices(fields = {}) {
    const practice = await openPractice(1)
    const devices = [await practice.device(), await practice.device()]
    const nextHearing = { id: devices[0].diary.newId(), date: TODAY }
    const caseId = await addCase(devices[0], { nextHearing, ...fields })
    const [a, b] = devices.map((device) => handsOn(device, caseId, practice.clock))
    const sync = async (first = a) => {
        await syncAll(first.device, ...devices, first.device)
        expect(devices.flatMap(({ edits }) => edits)).toEqual([])
        expect([b.timeline(), b.dates()]).toEqual([a.timeline(), a.dates()])
    }
    await sync()
    return { ...practice, a, b, caseId, sync }
}
