type Fact = string | false | null | undefined

/** The facts that are there, on one line. */
export function joinFacts(...facts: Fact[]): string {
    return facts.filter(Boolean).join(' · ')
}

/** The same for a control's accessible name, where a comma gives the pause. */
export function spokenFacts(...facts: Fact[]): string {
    return facts.filter(Boolean).join(', ')
}
