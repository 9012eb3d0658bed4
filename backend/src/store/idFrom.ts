import { hash } from 'node:crypto'

/** An id in the form of a random one, which the text decides. */
export function idFrom(text: string): string {
    return hash('sha256', text).replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5')
}
