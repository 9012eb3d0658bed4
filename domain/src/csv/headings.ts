import { wordsOf } from '../text/labelKey'
import type { Row } from './row'

const LONGEST_HEADING = 80
const FILLERS = new Set(['of', 'the', 'honble'])
const SERIAL = /^((s|sr|sl|si|ser|serial) ?(no|n|number)|sr|sl|serial|क्र(म|मांक)?( (सं|संख्या))?)$/

/** A heading's plain words: "Name of the Client's Adv." gives "name client adv", and "N.D.O.H." gives "ndoh". */
export function headingWords(heading: string): string {
    const parted = heading.replace(/['’]s\b|\(s\)|['’]/gi, '').replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    const words = wordsOf(parted.replaceAll('#', ' no ')).filter((word) => !FILLERS.has(word))
    return words.join(' ').replace(/\b([a-z]) (?=[a-z]\b)/g, '$1')
}

/** Gives each heading the first role whose pattern fits its words. A column that numbers the rows is `serial`. */
export function headingReader<Role extends string>(
    patterns: readonly (readonly [Role, RegExp])[],
): (heading: string) => Role | 'serial' | undefined {
    return (heading) => {
        if (!heading || heading.length > LONGEST_HEADING) return undefined
        const words = headingWords(heading)
        return heading === '#' || SERIAL.test(words)
            ? 'serial'
            : patterns.find(([, pattern]) => pattern.test(words))?.[0]
    }
}

/** The row of headings, which may stand below a title: the first of the heaviest. A weight of 0 rules a row out. */
export function headerAmong(top: readonly Row[], weigh: (row: Row, at: number) => number): Row | undefined {
    const weights = top.map(weigh)
    const heaviest = Math.max(0, ...weights)
    return heaviest > 0 ? top[weights.indexOf(heaviest)] : undefined
}
