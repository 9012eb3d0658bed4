import { chromium } from 'playwright-core'
import { expect, onTestFinished, test } from 'vitest'
import { findChromium } from '../scripts/chromium'
import { startServer } from './support/server'

test('the web app can be installed to a home screen or desktop', async () => {
    const server = await startServer()
    // The other tests' windows are incognito, where nothing can be installed. An empty path is a throwaway profile.
    const context = await chromium.launchPersistentContext('', { executablePath: findChromium() })
    onTestFinished(() => context.close())
    const page = await context.newPage()
    const devtools = await context.newCDPSession(page)
    const errorsAt = async (path: string) => {
        await page.goto(server.url + path)
        return (await devtools.send('Page.getInstallabilityErrors')).installabilityErrors.map(({ errorId }) => errorId)
    }

    expect(await errorsAt('/sign-in')).toEqual([])
    // A browser that skipped the check would find no fault here either.
    expect(await errorsAt('/api/health')).toContain('no-manifest')
})
