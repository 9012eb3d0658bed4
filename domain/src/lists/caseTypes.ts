import type { ListItem } from '../model'
import { isNumberWord, labelKey } from '../text/labelKey'
import { termsOf } from '../text/terms'
import { choicesOf, type ListChoice, otherNames, ownNames } from './choices'

const LONGEST_NAME = 12

/** The keys that may name a type: each run of words between numbers, whole and then shortened from its end. */
function keysIn(caseNumber: string): string[] {
    const runs: string[][] = [[]]
    for (const { word } of termsOf(caseNumber)) {
        const run = runs.at(-1) ?? []
        if (isNumberWord(word)) runs.push([])
        else if (run.length < LONGEST_NAME) run.unshift((run[0] ?? '') + word)
    }
    return runs.flat()
}

/** Prepares to read a case's type from its number. It gives every active type that answers to the code found. */
export function caseTypeSuggester(items: readonly ListItem[]): (caseNumber: string) => ListItem[] {
    const choices = choicesOf(items).filter(({ item }) => !item.archived)
    const types = new Map<string, Set<ListItem>>()
    for (const namesOf of [({ item }: ListChoice) => ownNames(item), otherNames]) {
        for (const choice of choices) {
            for (const key of namesOf(choice).map(labelKey))
                types.set(key, (types.get(key) ?? new Set()).add(choice.item))
        }
    }
    return (caseNumber) => [
        ...(keysIn(caseNumber)
            .map((key) => types.get(key))
            .find(Boolean) ?? []),
    ]
}
