import { invalid } from '../refusal'

export function withPlainBreaks(text: string): string {
    return text.replace(/\r\n?|[\u2028\u2029]/g, '\n')
}

export function textOf(bytes: Uint8Array): string {
    const notUtf8 = invalid('file', 'This file is not UTF-8 text. Save it as “CSV UTF-8” and try again.', 'not_utf8')
    // UTF-16 without a byte-order mark passes for UTF-8, with a zero between its letters.
    if (bytes.includes(0)) throw notUtf8
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
    } catch {
        throw notUtf8
    }
}
