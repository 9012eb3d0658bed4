/** A value that screens subscribe to. */
export class Watched<T extends object> {
    private value: T
    private readonly listeners = new Set<() => void>()

    constructor(value: T) {
        this.value = value
    }

    readonly get = (): T => this.value

    readonly subscribe = (listener: () => void): (() => void) => {
        this.listeners.add(listener)
        return () => this.listeners.delete(listener)
    }

    /** Tells the listeners only if a field really changes. */
    patch(fields: Partial<T>): void {
        if (Object.entries(fields).every(([key, value]) => this.value[key as keyof T] === value)) return
        this.value = { ...this.value, ...fields }
        for (const listener of [...this.listeners]) listener()
    }
}
