function freshPhone() {
    return {
        /** The notification permission, and what the user answers when asked for it. */
        permission: 'undetermined',
        permissionAnswer: 'granted',
        permissionRequests: 0,
        channels: new Map(),
        /** Pending notifications by identifier. */
        scheduled: new Map(),
        /** When each of those will really come. */
        alarms: new Map<string, number>(),
        exactAlarms: true,
        /** What has come and still shows. */
        notified: [],
        /** The addresses and system screens that the app has opened, and the schemes that no app takes. */
        opened: [],
        lacksAppFor: [],
        lastResponse: null,
        secrets: new Map<string, string>(),
        /** Contents by URI. A printed PDF holds its HTML. */
        files: new Map<string, Buffer>(),
        readOnlyFiles: new Set<string>(),
        printed: [],
        shared: [],
        sharedTexts: [],
        /** Whether the user closes the system's share and print sheets without choosing. */
        dismissesSheets: false,
        /** What the user picks next in the document picker: `{ name, content, readOnly? }`, or null to cancel. */
        nextDocument: null,
        picking: false,
        /** Android's open time dialog, whose `value` is what its hands show. */
        timeDialog: null,
        /** The system's text size, in per cent. */
        textSize: 100,
        connected: true,
        /** The modals that iOS shows, each of which swallows the taps meant for what is under it. */
        modals: [],
    }
}

/** What the fake native modules hold. Tests read and set it, and each test starts with a fresh one. */
export const phone = freshPhone()

export function resetPhone() {
    Object.assign(phone, freshPhone())
}

/** The listeners of one native event. */
export function nativeEvent() {
    const listeners = new Set<(event: unknown) => void>()
    return {
        add(listener) {
            listeners.add(listener)
            return { remove: () => listeners.delete(listener) }
        },
        emit(event) {
            for (const listener of [...listeners]) listener(event)
        },
    }
}
