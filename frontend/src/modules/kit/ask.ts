import { Watched } from '@/src/data/watched'
import { i18n } from '@/src/locales/i18n'

export type Question<Id extends string = string> = {
    title: string
    message?: string
    /** One or two answers; Cancel is added. */
    choices: readonly { id: Id; label: string; danger?: boolean }[]
    cancelLabel?: string
}

type OpenQuestion = Question & { answer: (id: string | null) => void }

export const asking = new Watched<{ open: OpenQuestion | null }>({ open: null })

/** Resolves to the chosen id, or to null when the user cancels. */
export function ask<const Id extends string>(question: Question<Id>): Promise<Id | null> {
    asking.get().open?.answer(null)
    return new Promise((resolve) => {
        const answer = (id: string | null): void => {
            asking.patch({ open: null })
            resolve(id as Id | null)
        }
        asking.patch({ open: { ...question, answer } })
    })
}

/** Asks before something is lost. `action` names the red button, and the result is whether it was pressed. */
export async function agreesTo(action: string, question: Omit<Question, 'choices'>): Promise<boolean> {
    return (await ask({ ...question, choices: [{ id: 'yes', label: action, danger: true }] })) !== null
}

/** Resolves to true when the user agrees to lose what they typed. */
export function askToDiscard(): Promise<boolean> {
    return agreesTo(i18n.t('kit.discard'), {
        title: i18n.t('kit.discardTitle'),
        message: i18n.t('kit.discardMessage'),
        cancelLabel: i18n.t('kit.keepEditing'),
    })
}
