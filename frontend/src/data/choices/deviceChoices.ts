import { textStore } from '../../platform/textStore'

// What belongs to the device and to no user. A store that fails costs only the choice, so the app carries on.

export function readDeviceChoice(name: string): Promise<string | undefined> {
    return textStore.get(`device/${name}`).catch(() => undefined)
}

export function keepDeviceChoice(name: string, value: string): void {
    textStore.set(`device/${name}`, value).catch(() => undefined)
}
