/** The backend's address, fixed when the phone app is bundled. */
export const apiUrl: string = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '')
