import { labelKey } from '../../text/labelKey'
import { filledCount, type Row } from './row'

export type Role = 'label' | 'code' | 'note' | 'group' | 'aliases' | 'archived'

const PLAIN_LABEL = /^(label|name)s?$/
const HEADINGS: [Role | 'other', RegExp][] = [
    ['label', /^((label|name)s?|(nameof)?(court|casetype|stage|purpose|hearingpurpose)(name)?s?)$/],
    ['code', /^((short|court)?code|shortform|abbreviation)s?$/],
    ['note', /^(note|remark)s?$/],
    ['group', /^(group|category)$/],
    ['aliases', /^(alias|aliases|othernames)$/],
    ['archived', /^archived$/],
    ['other', /^(id|(s|sr|sl|serial)no|state|district|city|place|complex|description|type)$/],
]
const TITLE_ROWS = 10

export function roleOf(heading: string): Role | 'other' | undefined {
    const key = labelKey(heading)
    return HEADINGS.find(([, pattern]) => pattern.test(key))?.[0]
}

/** "Label" or "Name", which no list would hold as an item. */
export function isPlainLabelHeading(heading: string): boolean {
    return PLAIN_LABEL.test(labelKey(heading))
}

/** The row of headings, which may stand below a title. */
export function findHeader(rows: readonly Row[], severalColumns: boolean): Row | undefined {
    const top = rows.slice(0, TITLE_ROWS)
    if (!severalColumns) {
        const plain = top.slice(0, 4).find(({ cells }) => cells.some(isPlainLabelHeading))
        return plain ?? top.slice(0, 1).find(({ cells }) => cells.some((cell) => roleOf(cell) === 'label'))
    }
    // A title is narrower than the header beneath it, and a row of data is not.
    let widest = 1
    for (const row of top) {
        // Lines above a header are dropped, so further down one familiar word is not proof enough.
        const proven = row.cells.some(isPlainLabelHeading) || row.cells.filter(roleOf).length > (row === top[0] ? 0 : 1)
        if (filledCount(row) > widest && proven) return row
        widest = Math.max(widest, filledCount(row))
    }
    return undefined
}
