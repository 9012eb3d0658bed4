import { i18n } from '@/src/locales/i18n'

export type Question<Id extends string = string> = {
    title: string
    message?: string
    /** One or two answers; Cancel is added. */
    choices: readonly { id: Id; label: string; danger?: boolean }[]
    cancelLabel?: string
}

type OpenQuestion = Question & { answer: (id: string | null) => void }

let open: OpenQuestion | null = null
let hosts: string[] = []
const listeners = new Set<() => void>()

function announce(): void {
    for (const listener of listeners) listener()
}

/** Resolves to the chosen id, or to null when the user cancels. */
export function ask<const Id extends string>(question: Question<Id>): Promise<Id | null> {
    open?.answer(null)
    return new Promise((resolve) => {
        open = {
            ...question,
            answer: (id: string | null): void => {
                open = null
                announce()
                resolve(id as Id | null)
            },
        }
        announce()
    })
}

/** Resolves to true when the user agrees to lose what they typed. */
export async function askToDiscard(): Promise<boolean> {
    const answer = await ask({
        title: i18n.t('kit.discardTitle'),
        message: i18n.t('kit.discardMessage'),
        choices: [{ id: 'discard', label: i18n.t('kit.discard'), danger: true }],
        cancelLabel: i18n.t('kit.keepEditing'),
    })
    return answer !== null
}

export function addQuestionHost(host: string, listener: () => void): () => void {
    hosts = [...hosts, host]
    listeners.add(listener)
    announce()
    return () => {
        hosts = hosts.filter((other) => other !== host)
        listeners.delete(listener)
        announce()
    }
}

/** Only the newest host shows the question: iOS presents a modal only from the one on top. */
export function questionFor(host: string): OpenQuestion | null {
    return hosts.at(-1) === host ? open : null
}
