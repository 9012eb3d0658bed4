import type { ReactNode } from 'react'

/** One page of a series, such as a day's hearings. A browser also keeps the pages `beside` it ready. */
export function drawPages(shown: string, _beside: string[], draw: (page: string) => ReactNode): ReactNode {
    return draw(shown)
}
