import { headingReader } from '../../csv/headings'
import type { Role } from './roles'

/** Headings that say too little: their cells decide. */
type Vague = 'date' | 'number' | 'name' | 'for' | 'lawyer'

const NO = '(no|nos|num|number|numbers)'
const DATE = '(date|dates|dt|dated|doh)'
const SITTING = '(hearing|listing|posting|court|peshi|fixed|adjournment|appearance|returnable|current)'
const PHONE = '(phone|ph|mobile|mob|mo|cell|tel|telephone|contact(?! person| name)|whats ?app)'
const LAWYER = '(adv|advt|advocate|counsel|lawyer|attorney|vakil)s?'
const OPPOSING = '(opp|oppo|opposite|opposing|opponent|other side|other party|op)s?'
const FIRST_PARTY =
    '(petitioner|plaintiff|appellant|complainant|applicant|claimant|petr|pet|plff|pltf|first party|1 st party|party 1)s?'
const SECOND_PARTY =
    '(respondent|defendant|accused|non applicant|respdt|resp|deft|def|second party|2 nd party|party 2)s?'

function has(...parts: string[]): RegExp {
    return new RegExp(`^${parts.map((part) => `(?=(.* )?(${part})( |$))`).join('')}`)
}

function is(words: string): RegExp {
    return new RegExp(`^(${words})$`)
}

/** What a heading says that its column holds. The first pattern that fits decides, so the narrower come first. */
export const roleOfHeading = headingReader<Role | Vague>([
    // Notes are shown to colleagues, and fees never are.
    ['none', has('fees?|paid|balance|amount|amt|payments?|advance|dues|outstanding|bill|billed|charges|rs|days|फीस')],
    ['none', has('retainer|invoice|inr|bal|expenses?')],
    ['none', is('(total )?(received|recd|due|agreed)|total')],
    ['cnr', has('cnr|cino|cnrno|cnrnumber')],
    ['caseNumber', is('case id')],
    ['opposingPhone', has(`${OPPOSING} ${LAWYER}|oc`, PHONE)],
    ['extra', has(`${OPPOSING}|${LAWYER}|clerk|court|alternate|alt`, `${PHONE}|e?mail|e?mailid`)],
    ['opposingLawyer', has(OPPOSING, LAWYER)],
    ['opposingLawyer', is('oc')],
    [
        'side',
        is(
            `(${LAWYER}|appearing|appear|appeared|we are|we appear|acting) (for|as)( whom)?|on behalf|representing|for whom|(our|client|party) (side|role|type|is)|side|role|capacity|we are`,
        ),
    ],
    ['email', has('e ?mail|mail|e?mailid')],
    ['none', has('id|(updated|created|deleted) at')],
    ['lawyer', has(LAWYER)],
    ['client', has('clients?', 'name', PHONE)],
    ['phone', has(`${PHONE}|मोबाइल|फोन`)],
    ['extra', has('address|police|ps|lower|trial court|impugned')],
    ['decidedOn', has('decision|disposal|disposed|decided|judge?ment|closed|closing|closure', `${DATE}|on`)],
    ['decidedOn', is('dod')],
    ['lastDate', is('ld|pd')],
    ['nextDate', is('nd')],
    ['filingDate', has('filing|filling|filed|institution|instituted|registration|reg|regn|registered', `${DATE}|on`)],
    ['filingDate', is('dof|doi')],
    [
        'purpose',
        has(
            'purpose|(posted|fixed|listed|kept|coming up|adjourned|next date|hearing) for|next (step|steps|stage|action)|प्रयोजन|वास्ते',
        ),
    ],
    ['otherNumber', has('prev|previous|earlier', `(case|suit) ${NO}`)],
    ['extra', has('last|prev|previous', 'order|orders|stage|proceedings?|updated?|status|name')],
    [
        'lastDate',
        has('last|prev|previous|pre|prv|earlier|ldoh|pdoh|ldh|heard on|[pl] date|(last|prev|previous)date|पिछली|गत'),
    ],
    ['nextDate', has('next|nxt|ndoh|ndh|nhd|n date|nextdate|upcoming|(adjourned|adj|posted) (to|date|on)|अगली|आगामी')],
    [
        'date',
        is(
            `(${SITTING} )?${DATE}( ${SITTING})?(( and)? time)?|hearing( on)?|listed on|peshi|tarikh|तारीख|दिनांक|पेशी|तारीख पेशी`,
        ),
    ],
    ['extra', has(`${DATE}|time`)],
    ['otherNumber', has('file|filing|fir|crime|cr|diary|old|other|earlier|ref|reference|brief|stamp|lodging', NO)],
    ['otherNumber', is('fir|file|ref|reference|our ref')],
    ['caseNumber', has('case|suit|matter|petition|appeal|complaint|registration|reg|regn|type', NO)],
    ['caseNumber', is(`case${NO}|${NO} (and )?year|(वाद|मुकदमा|केस|प्रकरण) (संख्या|सं|नंबर|नं|क्रमांक)`)],
    ['number', is(NO)],
    ['year', is('((case|reg|registration) )?(year|yr)( case)?|वर्ष')],
    ['caseType', is('((case|suit|matter) ?)?(type|nature|kind)( (case|suit|matter|name))?')],
    ['place', has('place|complex|establishment|station|town|city|location|venue|taluka?|tehsil|स्थान')],
    ['court', has('courts?|courtname|forum|tribunal|before|न्यायालय|अदालत|कोर्ट')],
    ['extra', has('judges?|coram|officer|item|acts?|sections?')],
    ['district', has('district|dist|distt|जिला')],
    ['title', has(FIRST_PARTY, `${SECOND_PARTY}|${OPPOSING}`)],
    ['client', has('clients?|clientname|our party|मुवक्किल')],
    ['respondent', has(`${SECOND_PARTY}|प्रतिवादी`)],
    ['petitioner', has(`${FIRST_PARTY}|वादी`)],
    ['opposingParty', has(`${OPPOSING}|against`)],
    ['respondent', is('v|vs|versus|बनाम')],
    ['title', has('title|tittle|parties|case name|name case|matter name|vs|versus|उनवान|पक्षकार')],
    [
        'name',
        is('name|names|party|party names?|names? party|(case|matter)( details?| particulars)?|particulars( case)?'),
    ],
    ['stage', has('stage|position|चरण')],
    ['status', has('status|disposition|disposal|disposed|pending|result|स्थिति')],
    ['notes', has('remarks?|notes?|comments?|टिप्पणी')],
    ['for', is('for')],
])
