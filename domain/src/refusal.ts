/** A request that cannot be carried out, in the API's own terms. The device raises the same ones. */
export class Refusal extends Error {
    readonly status: number
    readonly code: string
    readonly fields?: Record<string, string>

    constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
        super(message)
        this.status = status
        this.code = code
        this.fields = fields
    }
}

export function invalid(field: string, message: string, code = 'invalid'): Refusal {
    return new Refusal(422, code, message, { [field]: message })
}

/** The same for an id that does not exist and one that the caller may not use. */
export function unknownId(field: string): Refusal {
    return invalid(field, 'This choice is not available. Pick another.')
}

export function notFound(): Refusal {
    return new Refusal(404, 'not_found', 'This record was not found.')
}

export function notYours(): Refusal {
    return new Refusal(403, 'read_only', 'Only its owner can change this. You can read it.')
}

export function removedFromFirm(): Refusal {
    return new Refusal(403, 'removed', 'You are no longer in this firm, so your cases are read-only.')
}

export function planExpired(): Refusal {
    return new Refusal(402, 'expired', 'The subscription has expired, so the diary is read-only.')
}
