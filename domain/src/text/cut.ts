import { labelTerms } from './abbreviations'

/** The next word is read too, as the I of "I Class" is no number. */
function holdsNumber(word: string, next = ''): boolean {
    const numbers = (text: string): number => labelTerms(text).filter(({ number }) => number).length
    return numbers(`${word} ${next}`) > numbers(next)
}

/** A label cut to about `width` characters, at a space. Its numbers stay, as they tell one court from the next. */
export function cutKeepingNumbers(label: string, width: number): string {
    const all = label.split(/\s+/)
    const words = [...all]
    const kept: string[] = []
    let cut = words.join(' ')
    while (cut.length > width && words.length > 1) {
        const last = words.pop() as string
        if (holdsNumber(last, all[words.length + 1])) kept.unshift(last.replace(/,$/, ''))
        cut = [`${words.join(' ').replace(/[\s,.-]+$/, '')}…`, ...kept].join(' ')
    }
    return cut
}
