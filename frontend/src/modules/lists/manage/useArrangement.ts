import { byCourtOrder, complexIdOf } from '@advocate-diary/domain/lists/keeper'
import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { useMemo, useState } from 'react'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { i18n } from '@/src/locales/i18n'
import type { Choice } from '../../kit/Segments'
import { itemsOf, labelOf } from '../listItems'
import { NO_COMPLEX } from './courtGroups'

interface Arrangement {
    /** What is on screen: the whole list, or the courts of one complex. */
    items: ListItem[]
    /** The whole list as arranged so far. Archived items keep their places, as their hearings are still listed. */
    ids: string[]
    dirty: boolean
    arrange(items: readonly ListItem[]): void
    /** The complexes, and the one whose courts are on screen. */
    choices: Choice[]
    value: string
    onChange(id: string): void
}

interface Placed {
    stored: ListItem[]
    /** The complex of each item that is in use. */
    places: Map<ListItem, string>
    choices: Choice[]
}

function listOf({ rows }: Diary, kind: ListKind): Placed {
    const stored = itemsOf(rows, kind)
    const active = stored.filter(({ archived }) => !archived).sort(byCourtOrder(rows))
    const places = new Map(active.map((item) => [item, complexIdOf(rows, item) ?? NO_COMPLEX]))
    const choices = [...new Set(places.values())].map((id) => ({
        id,
        label: labelOf(rows, id) || i18n.t('lists.noComplex'),
    }))
    return { stored, places, choices }
}

/** `all`, with those in `moved` taking one another's places in that order. */
function rearranged(all: readonly ListItem[], moved: readonly ListItem[]): ListItem[] {
    const moving = new Set(moved)
    let next = 0
    return all.map((item) => (moving.has(item) ? (moved[next++] as ListItem) : item))
}

/** The items in the order of `ids`. Those that a sync has brought since come last. */
function arranged(items: ListItem[], ids: readonly string[]): ListItem[] {
    const places = new Map(ids.map((id, place) => [id, place]))
    const placeOf = ({ id }: ListItem): number => places.get(id) ?? ids.length
    return [...items].sort((a, b) => placeOf(a) - placeOf(b))
}

/** A list's new order until it is saved. Courts are ordered within their complex, as the day's list has them. */
export function useArrangement(kind: ListKind): Arrangement {
    const { stored, places, choices } = useRows(['listItems'], listOf, kind)
    const [order, setOrder] = useState<string[]>([])
    const [chosen, onChange] = useState<string>()
    const value = chosen ?? choices[0]?.id ?? NO_COMPLEX
    const all = useMemo(() => arranged(stored, order), [stored, order])
    const items = useMemo(() => all.filter((item) => places.get(item) === value), [all, places, value])
    return {
        items,
        ids: all.map(({ id }) => id),
        dirty: all.some((item, place) => item !== stored[place]),
        arrange: (moved) => setOrder(rearranged(all, moved).map(({ id }) => id)),
        choices,
        value,
        onChange,
    }
}
