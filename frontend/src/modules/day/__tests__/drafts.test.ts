import { expect, test } from 'vitest'
import { openPractice, todaysHearings } from '@/src/data/__tests__/support/practice'
import { draftNames } from '@/src/modules/hearings/drafts'
import { keepNotes, readNotes } from '@/src/modules/hearings/outcome/notesDraft'
import { keepItemDraft, saveLeftItemNumbers } from '../board/itemDrafts'

async function openDay() {
    const phone = await (await openPractice()).device()
    return { diary: phone.diary, hearing: todaysHearings(phone)[0] }
}

test('drafted notes replace those that they were typed over, and follow any that have arrived since', async () => {
    const { diary, hearing } = await openDay()
    keepNotes(diary, hearing.id, 'PW-2 absent', 'PW-1 absent')
    await expect.poll(() => readNotes(diary, hearing.id, 'PW-1 absent')).toBe('PW-2 absent')
    expect(await readNotes(diary, hearing.id, 'Costs of 500')).toBe('Costs of 500\nPW-2 absent')
    expect(await readNotes(diary, hearing.id, 'PW-2 absent')).toBe('PW-2 absent')
})

test('a drafted item number that is too long is refused at one start, and not at every one', async () => {
    const { diary, hearing } = await openDay()
    keepItemDraft(diary, hearing, 'Supplementary list 2, item 112')
    await expect.poll(() => draftNames(diary, 'item/')).toHaveLength(1)
    await expect(saveLeftItemNumbers(diary)).rejects.toMatchObject({ status: 422 })
    await expect.poll(() => draftNames(diary, 'item/')).toEqual([])
})
