import { termsOf } from '../../text/terms'

const DASH = /\s[-–—]\s/
const LONGEST_CODE = 20

/** Short, and either in capitals, dotted or one brief word. */
export function looksLikeCode(text: string): boolean {
    return text.length <= LONGEST_CODE && /[A-Z]/.test(text) && (!/[a-z]/.test(text) || /\.|^\S{1,5}$/.test(text))
}

/** The two halves of `CODE - Name`. "ADJ - II" is one label, as a number is no name. */
export function splitCode(line: string): { code: string; label: string } | null {
    const [first = '', second = '', third] = line.split(DASH, 3)
    // A code can hold a dash of its own: "ARB - COM - Commercial Arbitration".
    const end = first.length + (third && /^[A-Z.]{1,4}$/.test(second) ? second.length + 3 : 0)
    const code = line.slice(0, end).trim()
    const label = line.slice(end + 3).trim()
    return code && code.length <= LONGEST_CODE && termsOf(label).some(({ number }) => !number) ? { code, label } : null
}

/** Codes tell items apart, so the same word before each dash ("ADJ - Pune", "ADJ - Nashik") is not one. */
export function mostHaveCodes(lines: readonly string[]): boolean {
    const codes = lines.map((line) => splitCode(line)?.code ?? '').filter(looksLikeCode)
    return codes.length > lines.length / 2 && new Set(codes).size > codes.length / 2
}
