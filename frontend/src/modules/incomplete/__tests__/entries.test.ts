import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { expect, test } from 'vitest'
import { addCase, HOUR, openPractice, TODAY } from '@/src/data/__tests__/support/practice'
import { incompleteEntries } from '../entries'

test('cases that await a date are oldest first, and keep their places while their fields are mended', async () => {
    const { clock, device } = await openPractice()
    const phone = await device()
    const first = await addCase(phone, { caseNumber: 'OS 9/2027' })
    const second = await addCase(phone, { caseNumber: 'OS 10/2027' })
    const filed = await addCase(phone, { caseNumber: 'OS 3/2020', filingDate: '2020-05-04' })
    clock.now += 48 * HOUR
    await phone.diary.perform(updateCase, { id: first, opposingLawyerName: 'Kale' })
    const awaiting = incompleteEntries(phone.diary, TODAY).awaiting.map(({ key }) => key)
    expect(awaiting.filter((id) => [first, second, filed].includes(id))).toEqual([filed, first, second])
})
