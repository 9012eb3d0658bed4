export interface TimedNotice {
    /** Made from the rest, so that a notice whose time or text changes is a different one. */
    id: string
    at: number
    /** The day that a tap opens. */
    day: string
    title: string
    body: string
}

export type Permission = 'granted' | 'denied' | 'undetermined'

/** The platform's way of reminding. */
export interface Notifier {
    /** False on the web, where nothing fires once the page is closed. */
    worksWhenClosed: boolean
    permission(): Promise<Permission>
    askPermission(): Promise<Permission>
    pendingIds(): Promise<string[]>
    /** One whose time has passed comes at once. It replaces any with its id. */
    schedule(notice: TimedNotice): Promise<void>
    cancel(id: string): Promise<void>
    /** Takes away the notices that have come and still show. */
    dismissShown(): Promise<void>
    /** `onOpened` hears taps. `onDue` hears a notice that the app should show itself. Returns a function that stops. */
    listen(onOpened: (day: string) => void, onDue: (notice: TimedNotice) => void): () => void
}
