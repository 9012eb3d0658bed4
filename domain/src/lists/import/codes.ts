import { inFull, isTradeWord } from '../../text/abbreviations'
import { labelKey, wordsOf } from '../../text/labelKey'
import { termsOf } from '../../text/terms'
import { shelvedBy } from '../shelves'

const DASH = /\s[-–—]\s/
const LONGEST_CODE = 20

interface Halves {
    code: string
    label: string
}

/** Short, and either in capitals, dotted or one brief word. */
export function looksLikeCode(text: string): boolean {
    return text.length <= LONGEST_CODE && /[A-Z]/.test(text) && (!/[a-z]/.test(text) || /\.|^\S{1,5}$/.test(text))
}

/** The two halves of `CODE - Name`. "ADJ - II" is one label, as a number is no name. */
export function splitCode(line: string): Halves | null {
    const [first = '', second = '', third] = line.split(DASH, 3)
    // A code can hold a dash of its own: "ARB - COM - Commercial Arbitration".
    const end = first.length + (third && /^[A-Z.]{1,4}$|^\d{1,3}$/.test(second) ? second.length + 3 : 0)
    const code = line.slice(0, end).trim()
    const label = line.slice(end + 3).trim()
    return code && code.length <= LONGEST_CODE && termsOf(label).some(({ number }) => !number) ? { code, label } : null
}

/** "ADJ - Pune" names a court and its town, and the town alone would be no label. */
function isCourtAndTown({ code, label }: Halves): boolean {
    const namesCourt = termsOf(code).some(({ word }) =>
        inFull(word).some((part) => /^(judge|magistrate|court|tribunal)$/.test(part)),
    )
    const words = wordsOf(label)
    return namesCourt && !words.some(isTradeWord) && words.map(([initial]) => initial).join('') !== labelKey(code)
}

/** One word is a name only where the code is short for it: "EX - Execution", but not "CAT - Delhi" or "Suit - Money". */
function isQualifier({ code, label }: Halves): boolean {
    if (!/^[a-z]+$/i.test(label)) return false
    let left = labelKey(code.split(DASH)[0] ?? code)
    for (const letter of label.toLowerCase()) if (left.startsWith(letter)) left = left.slice(1)
    return left !== ''
}

/** The halves of a line that does begin with a code, as "Transfer Petition - Civil" does not. */
function codedHalves(line: string): Halves | null {
    const halves = splitCode(line)
    const spelled = /[A-Z]{5} [A-Z]{5}/.test(halves?.code ?? '')
    if (!halves || !looksLikeCode(halves.code) || spelled) return null
    return isCourtAndTown(halves) || isQualifier(halves) ? null : halves
}

/** Codes tell items apart, so the same word before each dash ("Misc - Civil", "Misc - Family") is not one. */
export function mostHaveCodes(lines: readonly string[]): boolean {
    const codes = lines.flatMap((line) => codedHalves(line)?.code ?? [])
    return codes.length > lines.length / 2 && new Set(codes).size > codes.length / 2
}

/**
 * The lines to split, with their halves. Lines that only their codes tell apart stay whole, so that none is lost.
 * Where few lines look coded, it was the user who asked for the split, and each line with a dash gets it.
 */
export function halvesOfLines(lines: readonly string[]): Map<string, Halves> {
    const split = mostHaveCodes(lines) ? codedHalves : splitCode
    const all = [...new Set(lines)].flatMap((line) => {
        const halves = split(line)
        return halves ? [[line, halves] as const] : []
    })
    const sameName = [...shelvedBy(all, ([, { label }]) => labelKey(label)).values()]
    return new Map(sameName.filter((same) => new Set(same.map(([, { code }]) => labelKey(code))).size === 1).flat())
}
