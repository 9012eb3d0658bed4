import { fork } from 'node:child_process'
import { buildServer } from '../../scripts/build/server'

/** One process makes every test's backend, so that it loads once. It ends with Jest. */
export default async function startBackendProcess() {
    const bundle = require.resolve('../../package.json').replace('package.json', '.cache/standIn.mjs')
    await buildServer(bundle, require.resolve('./backendProcess.mts'))
    const child = fork(bundle)
    // Left waiting for a dead process, Jest would end as if all had passed.
    process.env.BACKEND_PROCESS = await new Promise((resolve, reject) => {
        child.once('message', resolve).once('exit', () => reject(new Error('The backend did not start.')))
    })
    child.channel.unref()
    child.unref()
}
