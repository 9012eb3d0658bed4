import { type Browser, chromium } from 'playwright-core'
import { findChromium, findHeadlessShell } from '../../scripts/chromium'

/** Reaches the loopback server under a name that the browser does not trust, as on an office network. */
export const PLAIN_HTTP_HOST = 'office.test'

/** A test's page lives for seconds, which repays neither more processes nor the optimising compilers. */
const THRIFTY = [
    '--disable-gpu',
    '--in-process-gpu',
    '--enable-features=NetworkServiceInProcess2',
    '--js-flags=--no-turbofan --no-maglev --single-threaded-gc',
]

const browsers = new Map<string, Promise<Browser>>()

/** This worker's browser, which ends with the worker. */
export function runningChromium(permissions: string[] = []): Promise<Browser> {
    // The headless shell has no notifications.
    const executablePath = permissions.includes('notifications') ? findChromium() : findHeadlessShell()
    const args = [`--host-resolver-rules=MAP ${PLAIN_HTTP_HOST} 127.0.0.1`, '--no-proxy-server', ...THRIFTY]
    if (!browsers.has(executablePath)) browsers.set(executablePath, chromium.launch({ executablePath, args }))
    return browsers.get(executablePath)
}
