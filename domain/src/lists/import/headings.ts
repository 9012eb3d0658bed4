import { headerAmong, headingReader, headingWords } from '../../csv/headings'
import { filledCount, type Row } from '../../csv/row'

export type Role = 'label' | 'code' | 'note' | 'judge' | 'group' | 'aliases' | 'archived' | 'complex'

const TITLE_ROWS = 10

export const roleOf = headingReader<Role | 'other'>([
    ['label', /^(full )?(label|name)s?$|^(full form|designation)$/],
    [
        'label',
        /^(name )?(court|case ?type|(type|nature) case|(case )?stage( case)?|(hearing ?)?purpose( hearing)?)( ?name)?s?$/,
    ],
    ['code', /^((short|court|hall) ?)?codes?$|^(short ?(form|name|label)|abbreviation|abbr|abbrev)s?$/],
    ['note', /^(note|remark|comment)s?( if any)?$/],
    ['judge', /^(name )?(judge|presiding officer|judicial officer)( name)?$/],
    ['group', /^(group|category)$/],
    ['aliases', /^(alias|aliases|other ?names|also known as)$/],
    ['archived', /^archived$/],
    ['complex', /^(name )?(court )?(complex|establishment)( name)?$/],
    ['other', /^(id|state|district|city|place|description|type)$/],
])

/** "Label" or "Name", which no list would hold as an item. */
export function isPlainLabelHeading(heading: string): boolean {
    return roleOf(heading) === 'label' && /^(label|name)s?$/.test(headingWords(heading))
}

/** The row of headings, which may stand below a title. */
export function findHeader(rows: readonly Row[], severalColumns: boolean): Row | undefined {
    const top = rows.slice(0, TITLE_ROWS)
    if (!severalColumns) {
        const plain = top.slice(0, 4).find(({ cells }) => cells.some(isPlainLabelHeading))
        return plain ?? top.slice(0, 1).find(({ cells }) => cells.some((cell) => roleOf(cell) === 'label'))
    }
    return headerAmong(top, (row, at) => {
        // A title is narrower than the header beneath it, and a row of data is not.
        const widest = filledCount(row) > Math.max(1, ...top.slice(0, at).map(filledCount))
        // Lines above a header are dropped, so further down one familiar word is not proof enough.
        const proven = row.cells.some(isPlainLabelHeading) || row.cells.filter(roleOf).length > (at === 0 ? 0 : 1)
        return Number(widest && proven)
    })
}
