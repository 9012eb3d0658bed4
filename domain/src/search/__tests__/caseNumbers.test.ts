import { expect, test } from 'vitest'
import { numberKey } from '../caseNumbers'

test.each(['os 123 of 2024', 'O.S. No. 0123/2024', 'OS–१२३–2024'])('%s is the number O.S. 123/2024', (typed) => {
    expect(numberKey(typed)).toBe(numberKey('O.S. 123/2024'))
})

test.each(['O.S. 1123/2024', 'O.S. 12/32024', 'A.S. 123/2024'])('%s is another number', (typed) => {
    expect(numberKey(typed)).not.toBe(numberKey('O.S. 123/2024'))
})
