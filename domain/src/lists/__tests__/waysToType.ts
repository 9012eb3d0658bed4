import fc from 'fast-check'

// How advocates type a court. It shares no code or data with Find, so that it can disagree with it.

const SHORT = {
    additional: ['addl', 'addl.', 'add'],
    principal: ['prl', 'prl.', 'pr'],
    senior: ['sr', 'sr.'],
    junior: ['jr', 'jr.'],
    special: ['spl'],
    division: ['div', 'dn'],
    district: ['dist', 'distt'],
    sessions: ['sess', 'session'],
    magistrate: ['mag', 'magt'],
    judicial: ['judl', 'jud'],
    court: ['ct'],
}
const LONG = {
    cjm: 'chief judicial magistrate',
    acjm: 'additional chief judicial magistrate',
    cmm: 'chief metropolitan magistrate',
    acmm: 'additional chief metropolitan magistrate',
    jmfc: 'judicial magistrate first class',
    adj: 'additional district judge',
}
const NUMERALS = { l: 50, x: 10, v: 5, i: 1 }

function numberOf(word) {
    if (/^\d+(st|nd|rd|th)?$/.test(word)) return Number.parseInt(word, 10)
    if (!/^[lxvi]+(st|nd|rd|th)?$/.test(word)) return undefined
    const values = [...word.replace(/(st|nd|rd|th)$/, '')].map((letter) => NUMERALS[letter])
    return values.reduce((sum, value, at) => sum + (value < (values[at + 1] ?? 0) ? -value : value), 0)
}

function roman(number) {
    const tens = ['', 'x', 'xx', 'xxx', 'xl', 'l', 'lx', 'lxx', 'lxxx'][Math.floor(number / 10)]
    return (tens + ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'][number % 10]).toUpperCase()
}

function ordinal(number) {
    return number + ((Math.floor(number / 10) !== 1 && ['th', 'st', 'nd', 'rd'][number % 10]) || 'th')
}

/** A label as a person reads it: its hall, its own number and its words in full. */
export function readCourt(label) {
    const [, letters, digits, rest = label] = /^([A-Z]*CH)\W*(\d+)\W*(.*)$/.exec(label) ?? []
    const pieces = rest
        .toLowerCase()
        .replace(' i class', ' first class')
        .replace('&', ' and ')
        .match(/[a-z0-9]+/g)
        .filter((word) => !/^(th|st|nd|rd|no)$/.test(word))
    const inFull = (word) => LONG[word] ?? Object.keys(SHORT).find((full) => SHORT[full].includes(word)) ?? word
    return {
        hall: letters && { letters, number: Number(digits) },
        number: pieces.map(numberOf).find(Boolean),
        words: pieces.filter((word) => !numberOf(word)).flatMap((word) => inFull(word).split(' ')),
    }
}

function typeCourt({ hall, number, words }, town, pick) {
    if (hall && pick([true, false, false])) {
        return pick([hall.letters, hall.letters.toLowerCase()]) + pick([' ', '-', '']) + hall.number
    }
    const full = words.join(' ')
    const initials = words.filter((word) => word !== 'and' && word !== 'of').map((word) => word[0])
    const phrases = Object.entries(LONG).filter(([, phrase]) => full.includes(phrase))
    const [acronym, phrase] = pick([...phrases, ['', '']])
    const name = pick([
        initials.join(''),
        `${initials.join('.').toUpperCase()}.`,
        full,
        words
            .map((word) => pick(SHORT[word] ?? [word]))
            .join(' ')
            .replace(' and ', pick([' & ', ' and ', ' '])),
        full.replace(phrase, acronym).replace('additional', 'addl'),
    ])
    const numbered = number
        ? pick([
              `${number} ${name}`,
              `${name} ${number}`,
              `${ordinal(number)} ${name}`,
              `${roman(number)} ${name}`,
              `${name}-${roman(number)}`,
          ])
        : name
    return town ? `${numbered} ${town.toLowerCase()}` : numbered
}

/** Seeded ways to type one of these courts. The town is typed where the label has it, or would fit several. */
export function waysToType(courts, townOf, { seed, count }) {
    const sense = ({ label }) => JSON.stringify({ ...readCourt(label), hall: undefined })
    return fc.sample(fc.noBias(fc.infiniteStream(fc.nat())), { seed, numRuns: count }).map((numbers) => {
        const pick = (choices) => choices[numbers.next().value % choices.length]
        const court = pick(courts)
        const town = townOf(court)
        const [name, end] = court.label.split(new RegExp(`, (?=${town}$)`, 'i'))
        const several = courts.filter((other) => sense(other) === sense(court)).length > 1
        return { court, typed: typeCourt(readCourt(name), (several || end) && town, pick) }
    })
}
