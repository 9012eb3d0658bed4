import { issueToken } from '@advocate-diary/backend/auth/tokens'
import type { Registered, StandIn } from '@advocate-diary/backend/standIn'
import type { NewFirm } from '@advocate-diary/domain/wire'
import type { Page } from 'playwright-core'
import { type DeviceOptions, openDevice } from './browser'
import { apiFor, startServer } from './server'

type Api = ReturnType<typeof apiFor>

interface DiaryOptions<Seeded> extends DeviceOptions {
    email?: string
    firm?: Partial<NewFirm>
    /** Runs before the browser opens. What it returns comes back as `seeded`. */
    seed?: (api: Api, setting: { server: StandIn; account: Registered }) => Promise<Seeded>
    /** Where to go once signed in. */
    path?: string | ((seeded: Seeded) => string)
}

/** Signs in through the real screens, and waits until they have gone. */
export async function signIn(page: Page, email: string, server: StandIn): Promise<void> {
    await page.goto('/sign-in')
    await page.getByRole('textbox', { name: 'E-mail', exact: true }).fill(email)
    await page.getByRole('button', { name: 'Send code', exact: true }).click()
    const code = page.getByRole('textbox', { name: 'Code', exact: true })
    await code.waitFor()
    await code.fill(await server.lastCode(email))
    await page.getByRole('button', { name: 'Sign in', exact: true }).click()
    await code.waitFor({ state: 'hidden' })
}

/** Stores what signing in stores, which spares each test a load of the app. */
async function storeSignIn(page: Page, email: string, server: StandIn): Promise<void> {
    const { token } = await issueToken(server.services, email)
    const account = JSON.stringify((await server.call(token, 'GET', '/me')).body)
    await page.goto('/api/health')
    await page.evaluate(
        async (values) => {
            const name = 'advocate-diary'
            const opening = indexedDB.open(name)
            opening.onupgradeneeded = () => {
                const store = opening.result.createObjectStore(name)
                for (const [key, value] of Object.entries(values)) store.put(value, key)
            }
            await new Promise((resolve) => opening.addEventListener('success', resolve))
        },
        { token, account },
    )
}

/** A new firm on a server of its own, and its owner signed in on one device. */
export async function openDiary<Seeded>(options: DiaryOptions<Seeded> = {}) {
    const { email = 'advocate@example.com', firm, seed, path = '/', ...device } = options
    const server = await startServer({ now: device.now })
    const account = await server.register(email, firm)
    const api = apiFor(server, account.token)
    const seeded = (await seed?.(api, { server, account })) as Seeded
    const { page, context } = await openDevice(server, device)
    await storeSignIn(page, account.user.email, server)
    await page.goto(typeof path === 'function' ? path(seeded) : path)
    return { page, context, api, server, account, seeded }
}
