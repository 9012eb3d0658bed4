import { LIMITS } from '../../limits'
import { labelKey } from '../../text/labelKey'
import type { Doubt } from '../caseRow'
import type { Column } from '../columns/layout'
import type { Role } from '../columns/roles'

/** One row's cells by role, with the doubts and notes that reading them gives rise to. */
export class RowCells {
    readonly line: number
    readonly doubts: Doubt[] = []
    readonly notes = new Set<string>()
    private readonly texts = new Map<Role, string>()
    private readonly columns: ReadonlyMap<Role, Column>

    constructor(line: number, columns: ReadonlyMap<Role, Column>) {
        this.line = line
        this.columns = columns
    }

    column(role: Role): Column | undefined {
        return this.columns.get(role)
    }

    set(role: Role, text: string): void {
        this.texts.set(role, text.replace(/\s+/g, ' '))
    }

    /** The cell on one line. */
    text(role: Role): string {
        return this.texts.get(role) ?? ''
    }

    /** The cell as a name that can be stored. */
    name(role: Role, longest: number = LIMITS.label, text = this.text(role)): string | null {
        if (text.length > longest) this.doubt(role, 'tooLong', text)
        const cut = cutTo(text, longest)
        return labelKey(cut) ? cut : null
    }

    /** Puts the cell into the notes. */
    keep(role: Role, text = this.text(role)): void {
        if (text) this.notes.add(noted(this.column(role), text))
    }

    /** Shows the cell to the user, and keeps it. */
    doubt(role: Role, cause: Doubt['cause'], text = this.text(role)): void {
        this.doubts.push({ line: this.line, cause, role, text })
        if (cause !== 'lastAhead') this.keep(role, text)
    }
}

export function noted(column: Column | undefined, text: string): string {
    return column?.heading ? `${column.heading}: ${text}` : text
}

/** Also drops what no database stores, such as the half of a character that the cut leaves. */
export function cutTo(text: string, longest: number): string {
    return text
        .slice(0, longest)
        .replace(/[\0\p{Surrogate}]/gu, '')
        .trim()
}
