import { complexIdOf } from '@advocate-diary/domain/lists/keeper'
import { shelvedBy } from '@advocate-diary/domain/lists/shelves'
import type { ListItem } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'
import { itemsOf } from '../listItems'
import type { UsageById } from './usage'

/** A complex with its courts, or the courts that have none. */
export interface CourtGroup {
    id: string
    complex: ListItem | undefined
    courts: ListItem[]
    openCases: number
}

export const NO_COMPLEX = 'none'

function idleLast<T>(all: readonly T[], openCases: (each: T) => number): T[] {
    return [...all.filter(openCases), ...all.filter((each) => !openCases(each))]
}

/** These courts under their complexes, with those that have no open case last. A firm without complexes has no groups. */
export function courtGroups(
    { rows }: Pick<Diary, 'rows'>,
    courts: readonly ListItem[] | null,
    usage: UsageById,
): CourtGroup[] {
    if (!courts) return []
    const courtsIn = shelvedBy(courts, (court) => complexIdOf(rows, court) ?? NO_COMPLEX)
    const complexes = itemsOf(rows, 'complex').filter(({ id, archived }) => !archived || courtsIn.has(id))
    const ids = [...new Set([...complexes.map(({ id }) => id), ...courtsIn.keys()])]
    if (ids.every((id) => id === NO_COMPLEX)) return []
    const openIn = ({ id }: ListItem): number => usage.get(id)?.open ?? 0
    const groups = ids.map((id) => {
        const own = idleLast(courtsIn.get(id) ?? [], openIn)
        const openCases = own.reduce((sum, court) => sum + openIn(court), 0)
        return { id, complex: rows.get('listItems', id), courts: own, openCases }
    })
    return idleLast(groups, ({ openCases }) => openCases)
}
