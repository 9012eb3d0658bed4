import type { Role } from '../columns/roles'
import { FILE_LIMITS, refused, tooManyRows } from './limits'
import type { CaseSheet } from './sheet'

type Fields = (name: string) => string

const HIGH_COURT = /high\s*court/i

/** The app writes 0 for a number that the case does not have. */
function numberIn(field: Fields, name: string): string {
    return field(name).replace(/^0+$/, '')
}

function filingNumber(field: Fields): string {
    const [number, year] = [numberIn(field, 'fil_no'), numberIn(field, 'fil_year')]
    return number && `Filing ${number}${year && `/${year}`}`
}

/** The High Courts' export names the court where the districts' names the district. */
function court(field: Fields): string {
    const places = [field('district_name'), field('establishment_name')]
    const highCourt = /^(.{2,3})?HC/i.test(field('cino')) || places.some((place) => HIGH_COURT.test(place))
    return field('court_no_desg_name') || (highCourt && places.find(Boolean)) || ''
}

const COLUMNS: [heading: string, role: Role, source: string | ((field: Fields) => string)][] = [
    ['CNR', 'cnr', 'cino'],
    ['Case type', 'caseType', 'type_name'],
    ['Number', 'caseNumber', (field) => numberIn(field, 'reg_no')],
    ['Year', 'year', (field) => numberIn(field, 'reg_year')],
    ['Other number', 'otherNumber', filingNumber],
    ['Petitioner', 'petitioner', 'petparty_name'],
    ['Respondent', 'respondent', 'resparty_name'],
    ['Court', 'court', court],
    ['Establishment', 'place', 'establishment_name'],
    ['District', 'district', 'district_name'],
    ['Last date', 'lastDate', 'date_last_list'],
    ['Next date', 'nextDate', 'date_next_list'],
    ['Date of decision', 'decidedOn', 'date_of_decision'],
    ['Decision', 'decision', 'disp_name'],
    ['Purpose', 'purpose', 'purpose_name'],
    ['Note', 'notes', 'note'],
]

function parsed(text: string, what: string): unknown {
    try {
        return JSON.parse(text)
    } catch {
        throw refused('damaged', `${what} is cut short or damaged. Export the file again from the eCourts app.`)
    }
}

function cellsOf(entry: unknown, line: number): string[] {
    const fields = typeof entry === 'string' ? parsed(entry, `Case ${line}`) : entry
    const field: Fields = (name) => {
        const value = (fields as Record<string, unknown> | null)?.[name]
        return ['string', 'number'].includes(typeof value) && value !== 'null' ? String(value).trim() : ''
    }
    return COLUMNS.map(([, , source]) => (typeof source === 'string' ? field(source) : source(field)))
}

export function isEcourtsExport(text: string): boolean {
    return /^\s*\[\s*(\]\s*$|"?\s*\{)/.test(text) && (text.includes('cino') || !text.includes('{'))
}

/** Reads the eCourts app's `myCases.txt`: a JSON array whose entries are each a case, as JSON text. */
export function ecourtsSheet(text: string): CaseSheet {
    const ids = /"cino\\?"/g
    for (let cases = 1; ids.test(text); cases++) if (cases > FILE_LIMITS.cases) throw tooManyRows()
    const entries = parsed(text, 'This eCourts file') as unknown[]
    if (entries.length > FILE_LIMITS.cases) throw tooManyRows()
    return {
        name: 'eCourts',
        fixed: COLUMNS.map(([heading, role]) => ({ heading, role })),
        rows: entries.map((entry, at) => ({ line: at + 1, cells: cellsOf(entry, at + 1) })),
    }
}
