import type { Shapes } from '@advocate-diary/domain/operations/shapes'
import { Refusal } from '@advocate-diary/domain/refusal'
import type { ZodType } from 'zod'
import { loadShapes } from '@/src/data/diary'
import { i18n } from '@/src/locales/i18n'

export type Problems = Record<string, string | null | undefined>

/** Refuses with every faulty field at once: the form's own `problems`, and what the API's shape finds in `values`. */
export async function checkFields(
    shapeOf: (shapes: Shapes) => ZodType,
    values: object,
    problems: Problems,
): Promise<void> {
    const { shapes, faultsIn } = await loadShapes()
    const fields = faultsIn(shapeOf(shapes).safeParse(values).error)
    for (const [field, problem] of Object.entries(problems)) if (problem) fields[field] = problem
    const count = Object.keys(fields).length
    if (count > 0) throw new Refusal(422, 'invalid', i18n.t('clients.checkFields', { count }), fields)
}
