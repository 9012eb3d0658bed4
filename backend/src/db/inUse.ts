/** Another process has the database open, and the caller needs it alone. */
export class InUse extends Error {
    constructor() {
        super('The database is in use. Stop every server that runs on it, and try again.')
    }
}
