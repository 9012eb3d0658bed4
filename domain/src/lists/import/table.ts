import { NO_SEPARATOR, separatorIn } from '../../csv/table'
import { findHeader, isPlainLabelHeading, roleOf } from './headings'

/** What parts a list file's columns. Below a lone "Label" or "Name", each line is one label. */
export function separatorOf(text: string): string {
    const [top = ''] = text.trimStart().split('\n', 1)
    if (!/[\t;,]/.test(top) && isPlainLabelHeading(top)) return NO_SEPARATOR
    return separatorIn(text, (rows) => findHeader(rows, true)?.cells.filter(roleOf).length ?? 0)
}
