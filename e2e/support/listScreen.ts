import { randomUUID } from 'node:crypto'
import { byListOrder } from '@advocate-diary/domain/lists/keeper'
import type { ListItem } from '@advocate-diary/domain/model'
import type { Page } from 'playwright-core'
import type { DeviceOptions } from './browser'
import { openDiary } from './diary'
import type { apiFor } from './server'

/** The courts' screen of a new firm. Each case names its court by index, and is titled `Party <n> v. State`. */
export async function openCourts(
    labels: string[],
    cases: { court: number; status?: string }[] = [],
    device: DeviceOptions = {},
) {
    const items = labels.map((label) => ({ id: randomUUID(), label }))
    const ids = items.map(({ id }) => id)
    const diary = await openDiary({
        ...device,
        path: '/settings/lists/court',
        async seed(api) {
            await api.post('/list-items/batch', { kind: 'court', items })
            const caseIds: string[] = []
            for (const [n, { court, status }] of cases.entries()) {
                const fields = { caseNumber: `OS ${n + 1}/2024`, title: `Party ${n} v. State`, status }
                caseIds.push((await api.add('/cases', { ...fields, courtId: ids[court] })).id)
            }
            return caseIds
        },
    })
    if (labels[0]) await row(diary.page, labels[0]).waitFor()
    return { ...diary, ids, caseIds: diary.seeded }
}

/** The courts in use, in order. */
export async function labelsOnServer(api: ReturnType<typeof apiFor>): Promise<string[]> {
    const items: ListItem[] = (await api.get('/list-items?kind=court')).items
    return items
        .filter((item) => !item.archived && !item.mergedIntoId)
        .sort(byListOrder)
        .map(({ label }) => label)
}

export const topButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last()
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true }).last()
export const panel = (page: Page) => page.getByRole('dialog').last()
export const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first().waitFor()
export const undo = (page: Page) => topButton(page, 'Undo').click()

const rows = (page: Page) => page.getByTestId('list-items').getByRole('button')

export const row = (page: Page, name: string) => rows(page).and(page.getByRole('button', { name })).first()

/** The rows' accessible names. */
export function rowsOn(page: Page): Promise<(string | null)[]> {
    return rows(page).evaluateAll((all) => all.map((each) => each.getAttribute('aria-label')))
}

export async function fromMenu(page: Page, name: string): Promise<void> {
    await topButton(page, 'More').click()
    await page.getByRole('menuitem', { name, exact: true }).click()
}
