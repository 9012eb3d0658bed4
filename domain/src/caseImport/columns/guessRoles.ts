import { cnrOf } from '../../cnr'
import { headingWords } from '../../csv/headings'
import { mostly } from '../../csv/row'
import { looksLikeDate, readDateCell } from '../cells/dates'
import { looksLikeCaseNumber, sideIn, statusIn, VERSUS } from '../cells/words'
import { answersUnder, isYesOrNo } from '../cells/yesNo'
import { roleOfHeading } from './headings'
import { mayRepeat, type Role } from './roles'

export interface Sample {
    heading: string
    values: string[]
}

/** `date` is a column of dates that does not say which. */
type Guess = Role | 'date'

const COURT =
    /court|judge|magistrate|munsif|tribunal|commission|forum|\b(adj|asj|a?cjm|jmfc|jmic|a?cmm|mm|cj|scj|drt|nclt|mact|cch)\b/i

/** What cells prove, whatever stands above them. */
const PLAIN_SIGNS: [Role, (value: string) => unknown][] = [
    ['cnr', cnrOf],
    ['title', (value) => VERSUS.test(value)],
    ['side', sideIn],
]

const SIGNS: [Guess, (value: string) => unknown][] = [
    ...PLAIN_SIGNS,
    ['date', looksLikeDate],
    ['caseNumber', looksLikeCaseNumber],
    ['status', statusIn],
    ['court', (value) => COURT.test(value)],
    ['phone', (value) => /^\+?(\d[ -]?){10,12}$/.test(value)],
    ['email', (value) => /^[^\s@]+@\S+$/.test(value)],
]

function countsRows(values: readonly string[]): boolean {
    const numbers = values.map((value) => (/^\d{1,5}[.)]?$/.test(value) ? Number.parseInt(value, 10) : Number.NaN))
    return numbers.filter((number, at) => number === (numbers[at - 1] ?? 0) + 1).length > values.length / 2
}

function guessOf({ heading, values }: Sample, following?: Sample): { guess: Guess; sure: boolean } {
    const said = roleOfHeading(heading)
    const shown = (signs: typeof SIGNS): Guess | undefined => signs.find(([, test]) => mostly(values, test))?.[0]
    const unsure = (guess: Guess): ReturnType<typeof guessOf> => ({ guess, sure: false })
    if (mostly(values, cnrOf)) return { guess: 'cnr', sure: true }
    if (mostly(values, isYesOrNo)) {
        if (answersUnder(heading)) return { guess: 'status', sure: true }
        if (said === 'status') return unsure('extra')
    }
    if (/next|ndoh/i.test(heading) && mostly(values, looksLikeDate))
        return { guess: 'nextDate', sure: said === 'nextDate' }
    switch (said) {
        case 'serial':
            return unsure(mostly(values, looksLikeCaseNumber) ? 'otherNumber' : 'none')
        case 'cnr':
            return mostly(values, looksLikeCaseNumber) ? unsure('caseNumber') : { guess: said, sure: true }
        case 'nextDate':
        case 'lastDate':
            return { guess: said, sure: values.some(looksLikeDate) }
        case 'number':
            // Connected suits have running numbers too.
            if (roleOfHeading(following?.heading ?? '') === 'year') return { guess: 'caseNumber', sure: true }
            return unsure(countsRows(values) ? 'none' : 'caseNumber')
        case 'name':
            return unsure(shown(SIGNS) ?? 'title')
        case 'for':
            return unsure(mostly(values, sideIn) ? 'side' : 'purpose')
        case 'lawyer':
            return unsure('extra')
        case 'status':
            return unsure(
                values.some((value) => statusIn(value) === 'open') || mostly(values, statusIn) ? 'status' : 'stage',
            )
        case 'respondent':
            return {
                guess: values.every((value) => value.length < 8 && VERSUS.test(` ${value} `)) ? 'none' : said,
                sure: true,
            }
        case undefined:
            return unsure(countsRows(values) ? 'none' : (shown(SIGNS) ?? 'extra'))
        default:
            return { guess: said, sure: true }
    }
}

/** Where its own role is taken, a column may be this instead. */
function secondRole(role: Role, { heading, values }: Sample): Role {
    const said = roleOfHeading(heading)
    if (role === 'title' && said === 'name' && !mostly(values, (value) => VERSUS.test(value))) return 'client'
    if (role === 'stage' && said === 'status') return 'status'
    return role === 'caseNumber' ? 'otherNumber' : 'extra'
}

function middleDate({ values }: Sample): string {
    const rules = { order: 'dayFirst', timeZone: 'UTC', after: '2020-01-01' } as const
    const dates = values.flatMap((value) => readDateCell(value, rules).date ?? []).sort()
    return dates[Math.floor(dates.length / 2)] ?? ''
}

/** It says more than a Yes or No under "Archived" does. */
function isStatusInWords({ heading, values }: Sample): boolean {
    return /^(case )?status$/.test(headingWords(heading)) && mostly(values, statusIn)
}

/** Each column's role, from its heading and its cells. Headings that are sure choose first. */
export function guessRoles(samples: readonly Sample[]): Role[] {
    const roles: Role[] = samples.map(() => 'extra')
    const guesses = samples.map((sample, at) => ({ ...guessOf(sample, samples[at + 1]), sample, at }))
    const give = (at: number, ...wanted: Role[]): void => {
        roles[at] = wanted.find((role) => mayRepeat(role) || [-1, at].includes(roles.indexOf(role))) ?? 'extra'
    }
    // Of "Court No." and "Court", the one with words names the court. So it is with "No." and "Case".
    const rank = ({ guess, sure, sample }: (typeof guesses)[number]): number =>
        Number(!sure) -
        2 * Number(isStatusInWords(sample)) +
        Number((guess === 'court' || (guess === 'caseNumber' && !sure)) && mostly(sample.values, Number))
    for (const { guess, sample, at } of [...guesses].sort((a, b) => rank(a) - rank(b))) {
        if (guess !== 'date') give(at, guess, secondRole(guess, sample))
    }
    const dates = guesses
        .filter(({ guess }) => guess === 'date')
        .map((each) => ({ ...each, middle: middleDate(each.sample) }))
    const needed = !roles.includes('nextDate')
    for (const { at, sample } of dates.sort((a, b) => (a.middle < b.middle ? 1 : -1))) {
        if (roleOfHeading(sample.heading) === 'date') give(at, 'nextDate', 'lastDate', 'listedOn')
        else if (needed) give(at, 'nextDate', 'lastDate')
    }
    const place = samples[roles.indexOf('place')]
    if (place && mostly(place.values, (value) => COURT.test(value))) give(roles.indexOf('place'), 'court', 'place')
    // Beside one party's name, an "Opposite party" column holds the other.
    const title = samples[roles.indexOf('title')]
    const paired = roles.includes('respondent') || roles.includes('opposingParty')
    if (title && paired && !title.values.some((value) => VERSUS.test(value)))
        give(roles.indexOf('title'), 'petitioner', 'client', 'extra')
    if (roles.includes('petitioner') && !roles.includes('respondent') && paired)
        give(roles.indexOf('opposingParty'), 'respondent')
    return roles
}
