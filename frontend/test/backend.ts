import { fork } from 'node:child_process'
import { once } from 'node:events'
import axios from 'axios'
import { phone } from './phone'

/**
 * The real backend for a phone test, with the stand-in's methods made asynchronous; each also sets its clock to
 * the test's. The app's requests reach it while `phone.connected`. Start it before signing in, and close it after.
 */
export async function startBackend() {
    const child = fork(process.env.BACKEND_BUNDLE)
    const [url] = await once(child, 'message')
    const overHttp = axios.getAdapter('http')
    axios.defaults.adapter = async (config) => {
        if (!phone.connected) throw new Error('Network Error')
        return overHttp({ ...config, baseURL: `${url}/api`, proxy: false })
    }

    const waiting = new Map()
    child.on('message', (reply) => waiting.get(reply.id)(reply))
    const remote =
        (method) =>
        async (...args) => {
            const id = waiting.size
            const reply = new Promise((resolve) => waiting.set(id, resolve))
            child.send({ id, now: Date.now(), method, args })
            const { result, error } = await reply
            if (error) throw new Error(error)
            return result
        }
    return {
        lastCode: remote('lastCode'),
        register: remote('register'),
        addColleague: remote('addColleague'),
        call: remote('call'),
        close: () => child.disconnect(),
    }
}
