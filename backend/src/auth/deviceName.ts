import Bowser from 'bowser'

/** React Native sends the name of the platform's HTTP client. */
const PHONE_APPS = { okhttp: 'Android app', CFNetwork: 'iPhone or iPad app' }
const LONGEST_AGENT = 300

export function deviceName(userAgent: string | undefined): string {
    if (!userAgent) return ''
    const app = Object.entries(PHONE_APPS).find(([client]) => userAgent.includes(client))
    if (app) return app[1]
    const { browser, os } = Bowser.parse(userAgent.slice(0, LONGEST_AGENT))
    return [browser.name, os.name].filter(Boolean).join(' on ')
}
