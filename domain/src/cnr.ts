/** The CNR as it is stored, however it was spaced or cased. Undefined for anything else. */
export function cnrOf(typed: string): string | undefined {
    const cnr = typed.replace(/[\s-]/g, '').toUpperCase()
    return /^[A-Z]{2}[A-Z0-9]{4}\d{10}$/.test(cnr) ? cnr : undefined
}
