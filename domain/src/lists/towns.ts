import townNames from '../data/townNames.json'
import type { ListItem } from '../model'
import { isFiller, isTradeWord, labelTerms } from '../text/abbreviations'

/** A label without the town that ends it, and that town: "Family Court" and "Pune". */
export function splitTown(label: string): { name: string; town?: string } {
    const [, name = '', end = ''] = /^(.+)(?:,|\s[-–]\s)([^,]+)$/.exec(label) ?? []
    const terms = labelTerms(end)
    const isTown =
        terms.some(({ word }) => !isTradeWord(word) && !isFiller(word)) && !terms.some(({ number }) => number)
    if (!isTown) return { name: label }
    return { name: name.trim(), town: end.trim().replace(/\B[A-Z]{3,}\b/g, (capitals) => capitals.toLowerCase()) }
}

/** Every name of the renamed towns that start so: Bengaluru for `bangal`. The table is model-compiled. */
export function namesOfTown(start: string): string[] {
    const fits = (name: string): boolean => (start.length > 3 ? name.startsWith(start) : name === start)
    return townNames.filter((names) => names.some(fits)).flat()
}

/** The briefest name of a complex: its code, or else its town. */
export function placeOf({ code, label }: ListItem): string {
    return code ?? splitTown(label).town ?? label
}
