import axios from 'axios'
import { phone } from './phone'

async function askProcess(path, body) {
    return (await axios.post(process.env.BACKEND_PROCESS + path, body, { adapter: 'http', proxy: false })).data
}

/**
 * The real backend for a phone test, with the stand-in's methods made asynchronous; each also sets its clock to
 * the test's. The app's requests reach it while `phone.connected`. Start it before signing in, and close it after.
 */
export async function startBackend() {
    const { id, url } = await askProcess('/', {})
    const overHttp = axios.getAdapter('http')
    axios.defaults.adapter = async (config) => {
        if (!phone.connected) throw new Error('Network Error')
        return overHttp({ ...config, baseURL: `${url}/api`, proxy: false })
    }

    const remote =
        (method) =>
        async (...args) => {
            const { result, error } = await askProcess(`/${id}`, { now: Date.now(), method, args })
            if (error) throw new Error(error)
            return result
        }
    return {
        lastCode: remote('lastCode'),
        register: remote('register'),
        addColleague: remote('addColleague'),
        call: remote('call'),
        close: remote('close'),
    }
}
