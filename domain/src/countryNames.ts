// From Unicode CLDR. They are bundled because Hermes has no Intl.DisplayNames.
import names from './data/countryNames.json'

/** English names by country code, listed from A to Z. */
export const COUNTRY_NAMES: Readonly<Record<string, string>> = names
