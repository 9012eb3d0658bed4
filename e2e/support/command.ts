import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { dirname } from 'node:path'
import { expect, onTestFinished } from 'vitest'

/** Starts the real command with only these settings, so that the developer's own database and mail stay out of it. */
function launch(command: string, args: string[], settings: Record<string, string>) {
    const child = spawn(command, args, { cwd: dirname(command), env: { PATH: process.env.PATH, ...settings } })
    const printed = { out: '', err: '' }
    child.stdout.setEncoding('utf8').on('data', (text) => (printed.out += text))
    child.stderr.setEncoding('utf8').on('data', (text) => (printed.err += text))
    const ended = once(child, 'close').then(([status]) => ({ status, ...printed }))
    onTestFinished(async () => {
        child.kill('SIGKILL')
        await ended
    })
    return { child, printed, ended }
}

export function runCommand(command: string, args: string[], settings: Record<string, string> = {}) {
    return launch(command, args, settings).ended
}

/** The real command, serving on a free port. It has the parts of the stand-in that `signIn` and `apiFor` use. */
export async function serveCommand(command: string, settings: Record<string, string>) {
    const { child, printed, ended } = launch(command, [], { PORT: '0', ...settings })
    await expect.poll(() => printed.out + printed.err).toContain('sign-in codes appear here')
    const [, url] = /running at (\S+)/.exec(printed.out)
    return {
        url,
        async lastCode(email: string): Promise<string> {
            const lead = `Sign-in code for ${email}: `
            await expect.poll(() => printed.out).toContain(lead)
            return printed.out.split(lead).at(-1).slice(0, 6)
        },
        async call(token: string | null, method: string, path: string, body?: object) {
            const reply = await fetch(`${url}/api${path}`, {
                method,
                headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
                body: body && JSON.stringify(body),
            })
            return { status: reply.status, body: await reply.json() }
        },
        stop() {
            child.kill('SIGTERM')
            return ended
        },
    }
}
