import { Watched } from '../data/watched'

/** Whether the app opens with no connection (undefined until known), and whether a reload would bring a new version. */
export const offlineShell = new Watched<{ reopensOffline: boolean | undefined; updateReady: boolean }>({
    reopensOffline: true,
    updateReady: false,
})

/** A phone app is installed whole and updated by its store, so only the web has work to do here. */
export function prepareOfflineShell(): void {}

export function applyUpdate(): void {}
