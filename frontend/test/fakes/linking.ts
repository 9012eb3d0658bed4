import { phone } from '../phone'

/** Both systems reject an address that no app takes, such as `sms:` on a tablet. */
export async function openURL(url) {
    if (phone.lacksAppFor.some((scheme) => url.startsWith(scheme))) throw new Error(`Unable to open URL: ${url}`)
    phone.opened.push(url)
    return true
}

export const openSettings = async () => void phone.opened.push('app-settings:')
export const sendIntent = async (action) => void phone.opened.push(action)
