import { termsOf } from './terms'

function holdsNumber(word: string): boolean {
    return termsOf(word).some(({ number }) => number !== null)
}

/** A label cut to about `width` characters, at a space. Its numbers stay, as they tell one court from the next. */
export function cutKeepingNumbers(label: string, width: number): string {
    const words = label.split(/\s+/)
    const kept: string[] = []
    let cut = words.join(' ')
    while (cut.length > width && words.length > 1) {
        const last = words.pop() as string
        if (holdsNumber(last)) kept.unshift(last.replace(/,$/, ''))
        cut = [`${words.join(' ').replace(/[\s,.-]+$/, '')}…`, ...kept].join(' ')
    }
    return cut
}
