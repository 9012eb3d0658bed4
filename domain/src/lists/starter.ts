// Model-compiled: no advocate has checked these lists.
import lists from '../data/starterLists.json'
import type { ListDraft, ListKind } from '../model'

/** India's own list, or a common-law one for any other country. */
export function starterItems(countryCode: string, kind: ListKind): ListDraft[] {
    return kind === 'complex' ? [] : (countryCode === 'IN' ? lists.IN : lists.generic)[kind]
}
