import { invalid, type Refusal } from '../../refusal'

const MB = 1024 ** 2

export const FILE_LIMITS = { cases: 20_000, bytes: 30 * MB, unpackedBytes: 300 * MB, columns: 256 } as const

/** The cases, with room for titles, repeated headers and totals. Reading stops past this. */
export const MOST_ROWS = FILE_LIMITS.cases + 2_000

export function refused(code: string, message: string): Refusal {
    return invalid('file', message, code)
}

export function tooLarge(): Refusal {
    return refused('too_large', `This is over ${FILE_LIMITS.bytes / MB} MB. Import it in smaller parts.`)
}

export function unpacksTooLarge(): Refusal {
    return refused(
        'too_large',
        `This workbook unpacks to over ${FILE_LIMITS.unpackedBytes / MB} MB. Copy the cases into a new one.`,
    )
}

export function tooManyRows(): Refusal {
    return refused(
        'too_many',
        `This has over ${FILE_LIMITS.cases.toLocaleString('en')} rows. Import it in smaller parts.`,
    )
}

export function tooWide(line: number): Refusal {
    return refused('too_wide', `Row ${line} has over ${FILE_LIMITS.columns} columns. Remove those that are not needed.`)
}
