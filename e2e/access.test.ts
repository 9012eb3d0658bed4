import axe from 'axe-core'
import type { Page } from 'playwright-core'
import { describe, expect, it } from 'vitest'
import { openDevice } from './support/browser'
import { signIn } from './support/diary'
import { field, topButton } from './support/listScreen'
import { startServer } from './support/server'
import { openPractice, tour } from './support/tour'

async function expectNoSeriousFault(page: Page, screen: string): Promise<void> {
    // Colours are measured, so a fade must have ended. A spinner never does.
    await expect
        .poll(() =>
            page.evaluate(() =>
                document
                    .getAnimations()
                    .some((each) => each.playState === 'running' && each.effect?.getTiming().iterations === 1),
            ),
        )
        .toBe(false)
    // The content security policy forbids a script tag.
    if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source)
    // An open panel is checked alone, since nothing under it can be reached.
    const { violations } = await page.evaluate<axe.AxeResults>(
        'axe.run([...document.querySelectorAll("[role=dialog]")].at(-1) ?? document, { resultTypes: ["violations"] })',
    )
    const faults = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0]?.html} ${nodes[0]?.failureSummary}`)
    expect.soft(faults, screen).toEqual([])
}

describe.each([
    { colorScheme: 'light', size: 'phone' },
    { colorScheme: 'dark', size: 'desktop' },
] as const)('axe finds no serious fault, $colorScheme on a $size', (device) => {
    it('on the way in', async () => {
        const server = await startServer()
        const { page } = await openDevice(server, device)
        await page.goto('/sign-in')
        await field(page, 'E-mail').waitFor()
        await expectNoSeriousFault(page, 'Sign in')
        await signIn(page, 'advocate@example.com', server)
        await topButton(page, 'Create firm').waitFor()
        await expectNoSeriousFault(page, 'New firm')
    })

    it('on every route and the main panels', { timeout: 600_000 }, async () => {
        const { page, seeded } = await openPractice(device)
        await tour(page, seeded, (screen) => expectNoSeriousFault(page, screen))
    })
})
