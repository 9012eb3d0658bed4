/** `all`, with those in `moved` taking one another's places in that order. The rest stay where they are. */
export function rearranged<T>(all: readonly T[], moved: readonly T[]): T[] {
    const moving = new Set(moved)
    let next = 0
    return all.map((each) => (moving.has(each) ? (moved[next++] as T) : each))
}
