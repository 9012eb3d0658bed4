import { i18n } from '@/src/locales/i18n'

/** A typed number as E.164, or what is wrong with it. The numbering plans are large, so they load on first use. */
export async function checkPhone(
    typed: string | null | undefined,
    countryCode: string,
): Promise<{ phone: string | null; problem?: string }> {
    if (!typed?.trim()) return { phone: null }
    const { readTypedPhone } = await import('@/src/data/largeTools')
    const phone = readTypedPhone(typed, countryCode)
    return phone ? { phone } : { phone, problem: i18n.t('clients.badPhone') }
}
