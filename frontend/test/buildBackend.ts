import { buildServer } from '../../scripts/build/server'

/** Each test starts a backend, and a bundle starts several times as fast as the source. */
export default async function buildBackend() {
    process.env.BACKEND_BUNDLE = require.resolve('../../package.json').replace('package.json', '.cache/standIn.mjs')
    await buildServer(process.env.BACKEND_BUNDLE, require.resolve('./backendProcess.mts'))
}
