import { closeCase } from '@advocate-diary/domain/operations/cases/closeCase'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { derivedHearingId } from '@advocate-diary/domain/operations/hearings/nextHearing'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { removeOutcome } from '@advocate-diary/domain/operations/hearings/removeOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { expect, test } from 'vitest'
import { HOUR, openPractice, scheduledDates, syncAll, TODAY, todaysHearings } from './support/practice'

const APRIL = '2027-04-20'

/** A case with a hearing today and another in April, on two devices. */
async function twoHearings() {
    const { device, clock } = await openPractice()
    const [phone, laptop] = [await device(), await device()]
    const [{ id, caseId }] = todaysHearings(phone)
    const aprilId = phone.diary.newId()
    await phone.diary.perform(createHearing, { id: aprilId, caseId, date: APRIL })
    await syncAll(phone, laptop)
    const settledDates = async () => {
        await syncAll(laptop, phone, laptop)
        expect(phone.edits).toEqual([])
        return scheduledDates(laptop, caseId).sort()
    }
    return { phone, laptop, clock, id, caseId, aprilId, settledDates }
}

test.each([
    [null, [APRIL]],
    ['2027-03-20', ['2027-03-20', APRIL]],
    [APRIL, [APRIL]],
])('correcting a disposal to the next date %s brings back the hearings that it cancelled', async (nextDate, dates) => {
    const { phone, id, aprilId, settledDates } = await twoHearings()
    await phone.diary.perform(recordOutcome, { id, disposed: true, cancelHearingIds: [aprilId] })
    await phone.diary.perform(recordOutcome, { id, nextDate })
    expect(await settledDates()).toEqual(dates)
})

test('removing an outcome that was corrected to a disposal does not bring back its old next date', async () => {
    const { phone, id, aprilId, settledDates } = await twoHearings()
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-03-20' })
    await phone.diary.perform(recordOutcome, { id, disposed: true, cancelHearingIds: [derivedHearingId(id), aprilId] })
    await phone.diary.perform(removeOutcome, { id })
    expect(await settledDates()).toEqual([TODAY, APRIL])
})

test('a closing that loses to a later next date cancels no hearing', async () => {
    const { phone, laptop, clock, id, caseId, aprilId, settledDates } = await twoHearings()
    await phone.diary.perform(closeCase, { id: caseId, cancelHearingIds: [id, aprilId] })
    clock.now += HOUR
    await laptop.diary.perform(recordOutcome, { id, nextDate: '2027-03-20' })
    expect(await settledDates()).toEqual(['2027-03-20', APRIL])
    expect(phone.diary.rows.get('cases', caseId).status).toBe('open')
})

test('a correction that would move a hearing to which another outcome leads keeps both dates', async () => {
    const { phone, id, caseId, settledDates } = await twoHearings()
    const second = phone.diary.newId()
    await phone.diary.perform(updateHearing, { id, time: '10:30' })
    await phone.diary.perform(createHearing, { id: second, caseId, date: TODAY, time: '14:00' })
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-03-20' })
    await phone.diary.perform(recordOutcome, { id: second, nextDate: '2027-03-20' })
    await phone.diary.perform(recordOutcome, { id, nextDate: '2027-03-25' })
    expect(await settledDates()).toEqual(['2027-03-20', '2027-03-25', APRIL])
    const { rows } = phone.diary
    expect(rows.get('hearings', rows.get('hearings', second).nextHearingId).date).toBe('2027-03-20')
})

test.each([
    [{ date: '2027-03-20' }, null],
    [{ date: '2027-03-20', itemNumber: '4' }, '4'],
    [{ date: TODAY, time: '11:00' }, '17'],
])('item 17, changed by %j, is item %s', async (change, itemNumber) => {
    const { phone, laptop, id } = await twoHearings()
    await phone.diary.perform(updateHearing, { id, itemNumber: '17' })
    await phone.diary.perform(updateHearing, { id, ...change })
    await syncAll(phone, laptop)
    expect(laptop.diary.rows.get('hearings', id).itemNumber).toBe(itemNumber)
})
