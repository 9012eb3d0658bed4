import { LIMITS } from '../../limits'
import { readTypedPhone } from '../../phones'
import { labelKey } from '../../text/labelKey'
import type { CaseRow } from '../caseRow'
import { cutTo, type RowCells } from './rowCells'
import { bareNumber, VERSUS } from './words'

const NUMBER = /\+?\(?\d[\d ()-]{6,30}\d/g
const ROUNDED = /\de\+\d/i
const EMAIL = /^[\w+-]+(\.[\w+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i
const AND_OTHERS = /\s(&|and) (ors?|anr|others?|another)\.?$/i

function firstPhoneIn(text: string, countryCode: string): string | null {
    const runs = ROUNDED.test(text) ? [] : (text.slice(0, LIMITS.label).match(NUMBER) ?? [])
    const tries = runs.flatMap((run) => [run, ...run.split(' ')])
    return tries.map((each) => readTypedPhone(each, countryCode)).find(Boolean) ?? null
}

/** Of several numbers the first is the client's, and the cell goes into the notes. */
function phoneIn(cells: RowCells, countryCode: string): string | null {
    const text = bareNumber(cells.text('phone'))
    const whole = text && readTypedPhone(text, countryCode)
    if (whole || !text) return whole || null
    const first = firstPhoneIn(text, countryCode)
    if (first) cells.keep('phone')
    else cells.doubt('phone', ROUNDED.test(text) ? 'roundedPhone' : 'notPhone')
    return first
}

function emailIn(cells: RowCells): string | null {
    const text = cells.text('email')
    const first = text.split(/[\s,;/<>]+/).find((part) => part.length < LIMITS.label && EMAIL.test(part))
    if (text && !first) cells.doubt('email', 'notEmail')
    if (first !== text) cells.keep('email')
    return first ?? null
}

/** A phone or address without a name belongs to the party whom the advocate appears for. */
export function clientIn(
    cells: RowCells,
    { title, clientSide }: Pick<CaseRow, 'title' | 'clientSide'>,
    countryCode: string,
): CaseRow['client'] {
    const given = cells.name('client') ?? ''
    const beside = firstPhoneIn(given, countryCode)
    if (beside) cells.keep('client')
    const contact = { phone: phoneIn(cells, countryCode) ?? beside, email: emailIn(cells) }
    const [first, second] = cells.text('phone') || contact.phone || contact.email ? (title?.split(VERSUS) ?? []) : []
    const party = second && { petitioner: first, respondent: second, other: '' }[clientSide ?? 'other']
    const own = beside ? given.replace(NUMBER, '').replace(/^[\s,:/()-]+|[\s,:/()-]+$/g, '') : given
    const name = cutTo(own || party?.replace(AND_OTHERS, '') || '', LIMITS.label)
    if (labelKey(name)) return { name, ...contact }
    cells.keep('phone')
    cells.keep('email')
    return null
}
