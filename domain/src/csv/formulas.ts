/** Text that a spreadsheet would run, or that looks like such text once guarded by an apostrophe. */
export const NEEDS_GUARD = /^'*(?:[\t\r]|\s*[=+\-@])/

/** A cell as it was before `writeCsv` guarded it. */
export function unguarded(cell: string): string {
    return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell
}
