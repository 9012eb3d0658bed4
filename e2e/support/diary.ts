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
    path?: string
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

/** A new firm on a server of its own, and its owner signed in on one device. */
export async function openDiary<Seeded>(options: DiaryOptions<Seeded> = {}) {
    const { email = 'advocate@example.com', firm, seed, path, ...device } = options
    const server = await startServer({ now: device.now })
    const account = await server.register(email, firm)
    const api = apiFor(server, account.token)
    const seeded = (await seed?.(api, { server, account })) as Seeded
    const { page, context } = await openDevice(server, device)
    await signIn(page, email, server)
    if (path) await page.goto(path)
    return { page, context, api, server, account, seeded }
}
