import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { english } from './index'

/** For text outside components; components call `useTranslation`. */
export const i18n = createInstance()

// Without Intl.PluralRules (Hermes), i18next falls back to one/other, which is the English rule.
void i18n.use(initReactI18next).init({
    lng: 'en',
    resources: { en: { translation: english } },
    keySeparator: false,
    nsSeparator: false,
    initAsync: false,
    interpolation: { escapeValue: false },
})
