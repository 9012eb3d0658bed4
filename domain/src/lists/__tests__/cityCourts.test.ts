import { describe, expect, test } from 'vitest'
import { COMPLEXES } from '../../../../demo/courts'
import { labelKey } from '../../text/labelKey'
import { likelyGroups } from '../duplicates'
import { listFinder } from '../find'
import { proposedCodes } from '../shortCodes'
import { shownNames } from '../shownNames'
import { listOf } from './listOf'
import { TYPED_COURTS } from './typedCourts'
import { readCourt, waysToType } from './waysToType'

const complexes = listOf(...COMPLEXES.map(({ name, prefix }) => ({ label: name, kind: 'complex', aliases: [prefix] })))
const courts = listOf(
    ...COMPLEXES.flatMap(({ name, courts }) =>
        courts.map((label) => ({ id: `${label}/${name}`, label, complexId: name })),
    ),
)
const codes = proposedCodes(courts, complexes)
const coded = courts.map((court) => ({ ...court, code: codes.get(court.id) }))
const townOf = ({ complexId }) => complexId.split(', ').at(-1)

describe.each([
    ['without codes', courts],
    ['with the proposed codes', coded],
])('the city practice’s 210 courts, %s', (_, list) => {
    const find = listFinder(list, { complexes })
    const tries = waysToType(list, townOf, { seed: 14, count: 100 }).map((way) => ({
        ...way,
        first: find(way.typed)[0],
    }))

    test('95 of 100 ways to type one put it first', () => {
        const missed = tries.filter(({ court, first }) => first !== court)
        expect(missed.length, missed.map(({ typed }) => typed).join('\n')).toBeLessThanOrEqual(5)
    })

    test('Enter never takes one with another number, as none is listed', () => {
        for (const { court, typed } of tries) {
            const { number } = readCourt(court.label)
            const others = find(typed).map(({ label }) => readCourt(label).number ?? number)
            if (number)
                expect(
                    others.filter((other) => other !== number),
                    typed,
                ).toEqual([])
        }
    })

    test('each of the 100 model-written ways puts its court first', () => {
        const ways = Object.entries(TYPED_COURTS).flatMap(([place, starts]) =>
            Object.entries(starts).map(([typed, start]) => ({
                typed,
                court: list.find(({ label, complexId }) => complexId.includes(place) && label.startsWith(start)),
            })),
        )
        expect(ways.filter(({ court }) => court)).toHaveLength(100)
        expect(ways.filter(({ typed, court }) => find(typed)[0] !== court).map(({ typed }) => typed)).toEqual([])
    })

    test('a hall’s number is not taken for a judge’s, and where it may be either, both are listed', () => {
        const hallsFor = (typed) => find(typed).map(({ label }) => label.split(' ')[0])
        for (const typed of ['ch 70', 'court hall 70']) expect(hallsFor(typed), typed).toEqual(['CCH70'])
        expect(hallsFor('ch 28')[0]).toBe('CCH28')
        expect(hallsFor('mayo hall 70')).toEqual(['CCH70', 'CCH76'])
    })

    test('no two show alike, and each short name has a number if its label has', () => {
        const nameOf = shownNames([...list, ...complexes])
        for (const form of ['full', 'short']) {
            expect(new Set(list.map(({ id }) => labelKey(nameOf(id)[form]))).size).toBe(210)
        }
        for (const { id, label } of list) {
            if (readCourt(label).number) expect(nameOf(id).short).toMatch(/\d|\b[IVXL]+\b/)
        }
    })

    test('none is proposed as a duplicate', () => expect(likelyGroups(list, complexes)).toEqual([]))
})

test('each of them is proposed a code that finds it', () => {
    const find = listFinder(coded, { complexes })
    for (const court of coded) expect(find(court.code)[0], court.label).toBe(court)
})

test('none of its complexes is proposed as a duplicate', () => expect(likelyGroups(complexes)).toEqual([]))
