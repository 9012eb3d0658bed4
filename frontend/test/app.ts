import { act, renderRouter } from 'expo-router/testing-library'
import { session } from '@/src/data/device'
import { startBackend } from './backend'

let backend: Awaited<ReturnType<typeof startBackend>> | undefined

afterEach(async () => {
    if (!backend) return
    await act(() => session.signOut())
    await backend.close()
    backend = undefined
    jest.useRealTimers()
})

/**
 * Draws the whole app at `path`, signed in as the owner of a new firm on the real backend. The clock starts at
 * `now` and runs on. `seed(call)` runs first, where `call(method, path, body)` gives the API's reply.
 */
export async function openApp({ path = '/', now = Date.now(), seed = undefined } = {}) {
    const runClock = () =>
        jest.useFakeTimers({ now: new Date(now), advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] })
    runClock()
    backend = await startBackend()
    const email = 'advocate@example.com'
    const account = await backend.register(email)
    const call = async (...request) => (await backend.call(account.token, ...request)).body
    const seeded = await seed?.(call)

    await session.resume()
    await session.requestCode(email)
    await session.signIn(email, await backend.lastCode(email))
    await session.state.get().diary.sync()
    renderRouter('app', { initialUrl: path })
    // Drawing the router stops the clock, which would stall the network.
    runClock()
    return { backend, account, call, seeded, diary: session.state.get().diary }
}
