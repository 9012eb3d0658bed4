/** The web app is served by its backend. */
export const apiUrl: string = window.location.origin

export const apiIsRefused: boolean = false
