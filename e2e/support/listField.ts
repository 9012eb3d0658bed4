import { randomUUID } from 'node:crypto'
import { byListOrder } from '@advocate-diary/domain/lists/keeper'
import type { Page } from 'playwright-core'
import { topButton as button, panel } from './listScreen'

/** Adds labels, or whole items, to the end of a list, and gives their ids. */
export async function seedList(api, kind: string, entries: (string | object)[]): Promise<string[]> {
    const items = entries.map((one) => ({ id: randomUUID(), ...(typeof one === 'string' ? { label: one } : one) }))
    await api.post('/list-items/batch', { kind, items })
    return items.map(({ id }) => id)
}

/** Every row of a list on the backend, archived and merged ones too, in order. */
export async function storedList(api, kind: string) {
    const items = []
    let cursor = ''
    do {
        const page = await api.get(`/list-items?kind=${kind}${cursor && `&cursor=${encodeURIComponent(cursor)}`}`)
        items.push(...page.items)
        cursor = page.nextCursor
    } while (cursor)
    return items.sort(byListOrder)
}

export const picker = (page: Page, name: string) => page.getByRole('combobox', { name, exact: true })
export const optionsOf = (page: Page, name: string) => picker(page, name).locator('option').allTextContents()
export const chosenIn = (page: Page, name: string) => picker(page, name).locator('option:checked').textContent()

export async function suggestedFor(page: Page, name: string): Promise<string[]> {
    return page.getByRole('button', { name: `Suggested for ${name}:` }).allTextContents()
}

/** Opens a field's Find, and types where the focus has gone. */
export async function find(page: Page, name: string, query = ''): Promise<void> {
    await button(page, `Find or add: ${name}`).click()
    await panel(page).getByRole('searchbox').and(page.locator(':focus')).waitFor()
    await page.keyboard.type(query)
}

/** The accessible names of Find's rows. */
export async function found(page: Page): Promise<string[]> {
    const names = await panel(page)
        .getByRole('button')
        .evaluateAll((all) => all.map((each) => each.getAttribute('aria-label') ?? ''))
    return names.filter((name) => name !== 'Close' && name !== 'Clear search')
}

export async function importFile(page: Page, name: string, content: string | Buffer): Promise<void> {
    const chooser = page.waitForEvent('filechooser')
    await button(page, 'Choose a CSV file').click()
    await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) })
}
