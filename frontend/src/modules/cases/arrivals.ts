import { shortDate } from '@advocate-diary/domain/dates/display'
import { useState } from 'react'
import { i18n } from '@/src/locales/i18n'
import { ask } from '../kit/ask'

/** Whether a sync has changed a stored value since the user began to type over it, so that they have not seen it. */
export function useChangedUnseen<Value>(stored: Value, typedOver: boolean): boolean {
    const [seen, setSeen] = useState(stored)
    if (!typedOver && seen !== stored) setSeen(stored)
    return typedOver && seen !== stored
}

export async function mayReplaceDate(arrived: string): Promise<boolean> {
    const title = i18n.t('cases.arrivedDate', { date: shortDate(arrived) })
    return (await ask({ title, choices: [{ id: 'replace', label: i18n.t('cases.replace') }] })) !== null
}

/** The notes to save where others have arrived meanwhile. Null means that the user went back. */
export async function notesToKeep(arrived: string, typed: string): Promise<string | null> {
    const answer = await ask({
        title: i18n.t('cases.arrivedNotes'),
        message: arrived,
        choices: [
            { id: 'both', label: i18n.t('cases.keepBoth') },
            { id: 'replace', label: i18n.t('cases.replace') },
        ],
    })
    return answer && (answer === 'both' ? `${arrived}\n\n${typed}` : typed)
}
