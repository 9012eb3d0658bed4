import { LIMITS } from '../../limits'
import { choicesOf, otherNames } from '../../lists/choices'
import { shelvedBy } from '../../lists/shelves'
import type { Reader } from '../../operations/operation'
import { labelKey } from '../../text/labelKey'
import type { CaseRow } from '../caseRow'
import { cutTo } from '../cells/rowCells'
import type { Labels } from './labels'

const PREFIX = /^[A-Z]{2}(?=.*\d)[A-Z0-9]{4}$/

function prefixOf({ cnr }: CaseRow): string {
    return cnr?.slice(0, 6) ?? ''
}

/** Each label once, as first spelled, the commonest first. */
export function commonestFirst(labels: readonly (string | null)[]): string[] {
    const spellings = shelvedBy(
        labels.filter((label) => label !== null),
        (label) => label,
    ).values()
    const same = [...shelvedBy(spellings, ([label = '']) => labelKey(label)).values()].map((each) => each.flat())
    return same.sort((a, b) => b.length - a.length).map(([label = '']) => label)
}

/** Names a complex for each new prefix, as briefly as tells it from the others. */
function nameEstablishments(cases: readonly CaseRow[], ids: Map<string, string>, labels: Labels): void {
    const unnamed = [
        ...shelvedBy(
            cases.filter((row) => row.cnr && !ids.has(prefixOf(row))),
            prefixOf,
        ),
    ]
    const establishments = unnamed
        .sort(([, a], [, b]) => b.length - a.length)
        .map(([prefix, rows]) => {
            const [district = ''] = commonestFirst(rows.map((row) => row.district))
            const [name = district || prefix] = commonestFirst(rows.map((row) => row.place))
            const placed = cutTo(
                labelKey(name).includes(labelKey(district)) ? name : `${name}, ${district}`,
                LIMITS.label - 10,
            )
            return { prefix, names: [name, placed], lastResort: `${placed} (${prefix})` }
        })
    const claims = shelvedBy(
        establishments.flatMap(({ names }) => [...new Set(names.map(labelKey))]),
        (key) => key,
    )
    const taken = new Set([...ids].flatMap(([alias, id]) => (PREFIX.test(alias) ? id : [])))
    const isFree = (name: string): boolean =>
        claims.get(labelKey(name))?.length === 1 && !taken.has(labels.holderOf('complex', name)?.id ?? '')
    for (const { prefix, names, lastResort } of establishments) {
        const id = labels.idOf('complex', names.find(isFree) ?? lastResort)
        labels.addAlias(id, prefix)
        ids.set(prefix, id)
        taken.add(id)
    }
}

/** Gives each row its complex. In a court's export that is its CNR's prefix, and in a spreadsheet its place. */
export function complexFinder(
    cases: readonly CaseRow[],
    fromCourt: boolean,
    rows: Reader,
    labels: Labels,
): (row: CaseRow) => string | undefined {
    const ids = new Map(
        choicesOf(rows.listOf('complex')).flatMap((choice) =>
            otherNames(choice).map((alias) => [alias.toUpperCase(), choice.item.id]),
        ),
    )
    if (fromCourt) nameEstablishments(cases, ids, labels)
    return (row) => {
        const place = row.place ?? row.district
        return ids.get(prefixOf(row)) ?? (place ? labels.idOf('complex', place) : undefined)
    }
}
