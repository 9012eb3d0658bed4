// From the IANA time zone database (public domain). A country with several zones has its capital's.
import zones from './data/countryZones.json'

const ZONES = new Map<string, string>(Object.entries(zones))
const MONTH_FIRST = new Set(['US', 'PH', 'PR', 'GU', 'AS', 'VI', 'MP', 'UM', 'FM', 'MH', 'PW'])

/** For an ISO 3166 code in capitals, such as `IN`. */
export function isCountry(code: string): boolean {
    return ZONES.has(code)
}

export function defaultTimeZone(code: string): string {
    return ZONES.get(code) ?? 'UTC'
}

export function writesMonthFirst(code: string): boolean {
    return MONTH_FIRST.has(code)
}
