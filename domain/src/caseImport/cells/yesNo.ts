import { headingWords } from '../../csv/headings'
import { isDecision, statusIn } from './words'

const YES = /^(y|yes|true|1|[✓✔√☑✅]\ufe0f?|हाँ|हां)\.?$/i
const NO = /^(n|no|false|0|[✗✘❌]|नहीं)\.?$/i

export function isYesOrNo(text: string): boolean {
    return YES.test(text) || NO.test(text)
}

/** What Yes and No mean under a heading that names a status, such as "Disposed?" or "Is pending (Y/N)". */
export function answersUnder(heading: string): { yes: string; no: string } | undefined {
    const asked = headingWords(heading).replace(
        /^((is|whether) )?(the )?((case|matter|suit|file|finally) )*| (yn|yes (or )?no|or not)$/g,
        '',
    )
    // "Appeal pending" may ask about something other than the case.
    if (!/^\S+( off?)?$/.test(asked)) return undefined
    if (statusIn(asked) === 'open') return { yes: 'Pending', no: asked.endsWith('pending') ? 'Disposed' : 'Closed' }
    if (!isDecision(asked)) return undefined
    return { yes: statusIn(asked) === 'closed' ? 'Closed' : 'Disposed', no: 'Pending' }
}

/** A status cell in words. Anything but a Yes or No stays. */
export function statusUnder(heading: string, text: string): string {
    const answers = isYesOrNo(text) ? answersUnder(heading) : undefined
    return answers?.[YES.test(text) ? 'yes' : 'no'] ?? text
}
