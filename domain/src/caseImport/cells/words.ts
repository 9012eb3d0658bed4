import type { Case } from '../../model'
import { plainText } from '../../text/labelKey'

// What advocates write in a cell in place of a value.

// A formula over empty cells gives such things as `//`, `vs` or the first day of 1900.
const NOTHING = /^([\s\-–—_.?*/0]*|v\/?s\.?|1899-12-3\d|00.01.1900|n\.?\/?a\.?|#n\/a|nil|null|none|nan)$/i
const DITTO = /^([-–—_.\s]*(do|ditto|same|(same )?as above|वही)[-–—_.\s]*|[-–—\s]*(["“”〃]|,,|'')+[-–—\s]*)$/i
const AWAITED =
    /await|not (yet )?(fixed|given|listed|known|available)|no date|sine die|^tb[ad]$|to be (fixed|listed|notified)|due course|^pending$/i
const RESERVED = /reserved|^c\.?a\.?v\.?$/i
const SUBJECT = '^((case|suit|appeal|petition|matter|complaint|file|(un)?contested|partly|finally)\\W+)*'
const DISPOSED = new RegExp(
    `${SUBJECT}(dispos+ed|decided|decreed|dismissed|allowed|acquitt(ed|al)|convict(ed|ion)(?!.*sentenc(e|ing)\\b)|withdrawn|settled|compromised|compounded|abated|quashed|rejected|won|lost|निर्णीत|निस्तारित)(?![a-z])`,
    'i',
)
const CLOSED = new RegExp(`${SUBJECT}(closed?|inactive|archived|completed|finished|noc( given)?|returned)\\W*$`, 'i')
const FINAL =
    '(dispos+ed|decided|decreed|dismissed|acquitted|withdrawn|abated|quashed|closed|inactive|archived|निर्णीत|निस्तारित|(case|suit|appeal|matter|complaint) (allowed|rejected|settled|compromised))'
const MANNER =
    '(off?|on|as|in|for|with|without|merits?|costs?|default|non|prosecution|not pressed|withdrawn|ex\\W?parte|(un)?contested)'
const DECISION = new RegExp(`^(?!.*partly)${SUBJECT}${FINAL}([^a-z]+${MANNER})*[^\\p{L}]*$`, 'u')
const OPEN = new RegExp(`${SUBJECT}(pending|open|active|live|running|on-? ?going|in progress|current|लंबित)\\W*$`, 'i')
const FIRST_SIDE =
    /^(petitioner|plaintiff|appellant|complainant|applicant|claimant|decreeholder|revisionist|(petr?|plff|pltf|plf|appt|compl?|dh|dhr|p)s?(no)?$)/
const SECOND_SIDE =
    /^(respondent|defendant|accused|opponent|oppositeparty|nonapplicant|judge?mentdebtor|(respdt|resp?|deft?|acc|jd|jdr|op|r|d)s?(no)?$)/
const OTHER_SIDE = /^(other|intervene?o?r|caveator|thirdparty|victim|objector|garnishee|surety)/

export const VERSUS = /\s(?:v|vs|v\/s|vrs|versus|बनाम|विरुद्ध)(?:\.\s*|\s+)/i

export function meansNothing(text: string): boolean {
    return text.length < 20 && NOTHING.test(text)
}

export function isDitto(text: string): boolean {
    return text.length < 20 && DITTO.test(text)
}

export function waitingIn(text: string): 'awaited' | 'reserved' | undefined {
    if (RESERVED.test(text)) return 'reserved'
    return AWAITED.test(text) ? 'awaited' : undefined
}

/** The word must lead, since "IA dismissed" and "Evidence closed" end no case. */
export function statusIn(text: string): Case['status'] | undefined {
    const plain = plainText(text)
    if (DISPOSED.test(plain)) return 'disposed'
    if (CLOSED.test(plain)) return 'closed'
    return OPEN.test(plain) ? 'open' : undefined
}

/** Whether the words can only mean that the whole case is over, unlike "Returned" or "Abated against D2". */
export function isDecision(text: string): boolean {
    return DECISION.test(plainText(text))
}

export function sideIn(text: string): Case['clientSide'] {
    const letters = plainText(text).replace(/^for\b|[^a-z]/g, '')
    if (FIRST_SIDE.test(letters)) return 'petitioner'
    if (SECOND_SIDE.test(letters)) return 'respondent'
    return OTHER_SIDE.test(letters) ? 'other' : null
}

/** A whole number without what a spreadsheet's format adds: `1,290.00` and `1.290E+03` give 1290. Other text stays. */
export function bareNumber(text: string): string {
    const [, digits, power] = /^\d[.,](\d+)e\+?(\d\d?)$/i.exec(text) ?? []
    // With fewer digits than that, the number has been rounded.
    if (digits && digits.length >= Number(power)) return String(Number(text.replace(',', '.')))
    return /^\d+([,. ]\d\d)*([,. ]\d{3})+([.,]0{1,2})?$|^\d+[.,]0{1,2}$/.test(text)
        ? text.replace(/[.,]0{1,2}$|\D/g, '')
        : text
}

/** eCourts hides the parties of sensitive cases. */
export function isMasked(party: string): boolean {
    return /^[x*][x*\s]{2,}$/i.test(party)
}

export function isUnallocated(court: string): boolean {
    return /\bnot (yet )?(been )?(allocated|allotted|assigned)\b/i.test(court)
}

/** A number with its year, as `CS 118/22` or `12 of 2024`, and no date. */
export function looksLikeCaseNumber(text: string): boolean {
    return (
        text.length < 80 &&
        /(^|[^\d/-])\d{1,7}\s*(\/|of)\s*(19|20)?\d\d(?![\d/-])|[a-z][/-]\d{1,7}[/-](19|20)\d\d/i.test(text)
    )
}
