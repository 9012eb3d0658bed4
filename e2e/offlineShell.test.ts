import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import { filesUnder } from '../scripts/build/files'
import { addOfflineShell } from '../scripts/build/offlineShell'
import { openDevice, storedForOffline } from './support/browser'
import { openDiary, signIn } from './support/diary'
import { startServer } from './support/server'

const EMAIL = 'advocate@example.com'

const versionOf = (page) => page.locator('meta[name="build"]').getAttribute('content')

async function openSubscription(page) {
    await page.getByRole('tab', { name: 'Settings' }).click()
    await page.getByText('Subscription').click()
    await page.getByText('Trial', { exact: true }).last().waitFor()
}

/** A server of a copy of the web app. `release` turns it into a new version, in which every script has a new name. */
async function serveCopy() {
    const webDir = mkdtempSync(join(tmpdir(), 'diary-web-'))
    onTestFinished(() => rmSync(webDir, { recursive: true }))
    cpSync('dist/web', webDir, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) })
    const server = await startServer({ webDir })
    await server.register(EMAIL)

    const release = async () => {
        rmSync(`${webDir}/service-worker.js`)
        renameSync(`${webDir}/_expo/static`, `${webDir}/_expo/second`)
        for (const file of [`${webDir}/index.html`, ...filesUnder(`${webDir}/_expo`)]) {
            const text = readFileSync(file, 'utf8').replace(/<meta name="build"[^>]*>/, '')
            writeFileSync(file, text.replaceAll('/_expo/static/', '/_expo/second/'))
        }
        await addOfflineShell(webDir)
    }
    return { server, release }
}

/** Waits until the page has fetched all its lazy chunks. */
async function chunksLoaded(page) {
    const missing = () => {
        const chunks = document.querySelector('meta[name="build"]').dataset.chunks.split(' ')
        return chunks.filter((chunk) => performance.getEntriesByName(location.origin + chunk).length === 0)
    }
    await expect.poll(() => page.evaluate(missing)).toEqual([])
}

test('the app reopens with the server gone, on a screen never shown before', async () => {
    const { page, context, server } = await openDiary()
    await storedForOffline(page)
    const devtools = await context.newCDPSession(page)
    await devtools.send('Network.clearBrowserCache')
    await server.close()

    await page.goto('/settings/subscription')

    await page.getByText('Trial', { exact: true }).waitFor()
    expect(await page.title()).toContain('Advocate Diary')
})

test('the stored app leaves the server’s own pages alone', async () => {
    const { page } = await openDiary({ size: 'desktop' })
    await storedForOffline(page)

    for (const path of ['/api/health', '/api/plan-page/unknown']) {
        expect((await page.goto(path)).fromServiceWorker(), path).toBe(false)
    }
})

test('on plain HTTP, every screen still opens after the signal drops', async () => {
    const { page, context } = await openDiary({ plainHttp: true })
    expect(await page.evaluate(() => 'serviceWorker' in navigator)).toBe(false)
    await chunksLoaded(page)
    await context.setOffline(true)

    await openSubscription(page)
})

test.for([false, true])('a new version waits until the user takes it (plain HTTP: %s)', async (plainHttp) => {
    const { server, release } = await serveCopy()
    const { page } = await openDevice(server, { plainHttp })
    await signIn(page, EMAIL, server)
    await (plainHttp ? chunksLoaded(page) : storedForOffline(page))
    const first = await versionOf(page)

    await release()
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
    // Chromium puts off the hand-over while the old worker is busy, so this waits without making requests.
    await page.getByText('A new version is ready').waitFor()

    await openSubscription(page)
    expect(await versionOf(page)).toBe(first)
    await page.getByRole('tab', { name: 'Today' }).click()
    await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Update', exact: true }).click()])
    await page.getByText('No hearings today').waitFor()
    expect(await versionOf(page)).not.toBe(first)
})
