/** The backend's address, fixed when the phone app is bundled. */
export const apiUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')

/** A release build sends nothing to a backend that is not behind HTTPS. */
export const apiIsRefused: boolean = !__DEV__ && !apiUrl.startsWith('https://')
