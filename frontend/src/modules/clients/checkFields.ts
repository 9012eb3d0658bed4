import type { Shapes } from '@advocate-diary/domain/operations/shapes'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { ZodType } from 'zod'
import { loadShapes } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'

export type Problems = Record<string, string | null | undefined>

/** A typed number as E.164, or what is wrong with it. The numbering plans are large, so they load on first use. */
export async function checkPhone(
    typed: string | null | undefined,
    countryCode: string,
): Promise<{ phone: string | null; problem?: string }> {
    if (!typed?.trim()) return { phone: null }
    const { readTypedPhone } = await import('@advocate-diary/domain/phones')
    const phone = readTypedPhone(typed, countryCode)
    return phone ? { phone } : { phone, problem: i18n.t('clients.badPhone') }
}

/** Refuses with every faulty field at once: the form's own `problems`, and what the API's shape finds in `values`. */
export async function checkFields(
    shapeOf: (shapes: Shapes) => ZodType,
    values: object,
    problems: Problems,
): Promise<void> {
    const { shapes } = await loadShapes()
    const fields: Record<string, string> = {}
    for (const [field, problem] of Object.entries(problems)) if (problem) fields[field] = problem
    for (const { path, message } of shapeOf(shapes).safeParse(values).error?.issues ?? []) {
        fields[path.join('.')] ??= message
    }
    const count = Object.keys(fields).length
    if (count > 0) throw new Refusal(422, 'invalid', i18n.t('clients.checkFields', { count }), fields)
}
