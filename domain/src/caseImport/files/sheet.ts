import type { Row } from '../../csv/row'
import type { Role } from '../columns/roles'

/** What every source gives: filled rows of text. */
export interface CaseSheet {
    name: string
    rows: Row[]
    /** A court's export has fixed columns, and its rows are all cases. */
    fixed?: readonly { heading: string; role: Role }[]
    /** Its cells were parted by a character that their text may hold too. */
    separated?: boolean
}
