// Made-up courts in the manner of eCourts: long labels in capitals, abbreviated at will.

export interface Complex {
    name: string
    district: string
    /** The first six characters of its cases' CNRs. */
    prefix: string
    courts: string[]
}

const ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX']
const TENS = ['', 'X', 'XX', 'XXX', 'XL', 'L', 'LX', 'LXX']

function roman(number: number): string {
    return `${TENS[Math.floor(number / 10)]}${ONES[number % 10]}`
}

function series(count: number, label: (number: number) => string): string[] {
    return Array.from({ length: count }, (_, at) => label(at + 1))
}

function inTurn<T>(choices: readonly T[], at: number): T {
    return choices[at % choices.length] as T
}

const additional = (number: number): string => inTurn(['ADDL.', 'ADDL', 'ADDITIONAL', 'ADDL.'], number)

const CITY: [name: string, courts: string[]][] = [
    [
        'City Civil and Sessions Court',
        [
            'CCH1 PRL. CITY CIVIL AND SESSIONS JUDGE',
            ...series(51, (n) => `CCH${n + 4} ${roman(n)} ${additional(n)} CITY CIVIL AND SESSIONS JUDGE`),
        ],
    ],
    [
        'Chief Judicial Magistrate Courts',
        series(30, (n) => `${roman(n)} ${additional(n)} ${n % 4 === 1 && n > 9 ? 'CJM' : 'CHIEF JUDICIAL MAGISTRATE'}`),
    ],
    [
        'Court of Small Causes',
        series(
            16,
            (n) =>
                `SCCH - ${String(n + 2).padStart(2, '0')} - ${roman(n)} ${additional(n)} SMALL CAUSES JUDGE AND ACJM`,
        ),
    ],
    [
        'Rural District and Sessions Court',
        [
            'PRL. DISTRICT AND SESSIONS JUDGE, BENGALURU RURAL',
            ...series(8, (n) =>
                n === 4 ? 'IV th ADJ' : `${roman(n)} ${additional(n)} DISTRICT AND SESSIONS JUDGE, BENGALURU RURAL`,
            ),
            ...['2nd', '3rd', '4th'].map((place) => `${place} Addl Sr Civil Judge and JMFC, Bengaluru Rural`),
        ],
    ],
    [
        'Mayo Hall Courts',
        series(10, (n) => `CCH${n + 66} ${roman(n + 60)} ${additional(n)} CITY CIVIL AND SESSIONS JUDGE, MAYO HALL`),
    ],
]

const DISTRICTS: Record<string, string> = {
    Tumakuru: 'Gubbi Kunigal Madhugiri Sira Tiptur',
    Kolar: 'Bangarpet Malur Mulbagal Srinivaspur',
    Ramanagara: 'Channapatna Kanakapura Magadi',
    Mandya: 'Maddur Malavalli Nagamangala Pandavapura',
    Mysuru: 'Hunsur Nanjangud Periyapatna',
    Hassan: 'Arsikere Belur Sakleshpur Alur',
    Chikkaballapur: 'Bagepalli Chintamani Gauribidanur Sidlaghatta',
    Chitradurga: 'Challakere Hiriyur Holalkere Hosadurga',
    Davanagere: 'Channagiri Harihar Honnali Jagalur',
    Shivamogga: 'Bhadravati Sagar Soraba Thirthahalli',
    Kodagu: 'Madikeri Somwarpet Virajpet',
    Udupi: 'Karkala Kundapura Byndoor',
    Ballari: 'Sandur Siruguppa Kampli',
    Belagavi: 'Athani Chikodi Gokak Khanapur',
    Dharwad: 'Hubballi Kalghatgi Navalgund',
    Haveri: 'Byadgi Hangal Ranebennur Savanur',
}

/** These stand in several towns, with nothing to tell them apart. */
const BARE_LABELS = [
    'ADDL CIVIL JUDGE AND JMFC',
    'SENIOR CIVIL JUDGE AND JMFC',
    'PRL CIVIL JUDGE AND JMFC',
    'CIVIL JUDGE AND JMFC',
    'PRL SENIOR CIVIL JUDGE AND CJM',
    'II ADDL CIVIL JUDGE AND JMFC',
    'ADDL SENIOR CIVIL JUDGE AND JMFC',
    'PRL JUDGE, FAMILY COURT',
]
const TOWN_LABELS = [
    'PRINCIPAL SENIOR CIVIL JUDGE AND JMFC COURT',
    'I ADDITIONAL DISTRICT AND SESSIONS JUDGE',
    'Prl Civil Judge (Jr Div) and Judicial Magistrate I Class',
    'ADDL DIST AND SESSIONS JUDGE AND SPL JUDGE',
]
const TOWNS_WITH_BARE_LABEL = 22
const TOWNS_WITH_TWO_COURTS = 31

function townCourts(town: string, at: number): string[] {
    const named = (turn: number): string => `${inTurn(TOWN_LABELS, turn)}, ${town.toUpperCase()}`
    if (at < TOWNS_WITH_BARE_LABEL) return [inTurn(BARE_LABELS, at), named(at)]
    return at < TOWNS_WITH_TWO_COURTS ? [named(at), named(at + 1)] : [named(at)]
}

/** The five that hold most of the cases. */
export const CITY_COMPLEXES: readonly Complex[] = CITY.map(([name, courts], at) => ({
    name: `${name}, Bengaluru`,
    district: 'Bengaluru',
    prefix: `KABC0${at + 1}`,
    courts,
}))

/** 64 complexes in 17 districts, with 210 courts. */
export const COMPLEXES: readonly Complex[] = [
    ...CITY_COMPLEXES,
    ...Object.entries(DISTRICTS)
        .flatMap(([district, towns]) => towns.split(' ').map((town) => ({ district, town })))
        .map(({ district, town }, at) => ({
            name: `Civil and JMFC Courts, ${town}`,
            district,
            prefix: `KA${district.slice(0, 2).toUpperCase()}${at + 10}`,
            courts: townCourts(town, at),
        })),
]
