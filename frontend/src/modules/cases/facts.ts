/** The facts that are there, on one line. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
    return facts.filter(Boolean).join(' · ')
}
