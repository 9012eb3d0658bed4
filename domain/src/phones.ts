import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js'
import { plainText } from './text/labelKey'

/** The E.164 form of a number as typed in that country, or null where it is not one whole, valid number. */
export function readTypedPhone(text: string, countryCode: string): string | null {
    const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined
    const typed = plainText(text).trim().replace(/^\(\+/, '+(')
    const phone = parsePhoneNumberFromString(typed, { defaultCountry, extract: false })
    return phone?.isValid() && !phone.ext ? phone.number : null
}

/** A stored number in its country's groups, as +91 98765 43210. Other text stays as it is. */
export function spacedPhone(stored: string): string {
    return parsePhoneNumberFromString(stored, { extract: false })?.formatInternational() ?? stored
}
