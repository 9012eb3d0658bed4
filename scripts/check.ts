import { installPeers } from './peers'
import { runSteps, runTool } from './tools'

const TYPED = ['domain', 'backend', 'frontend', '.', 'bench']
// These two checks ask Expo's servers, which would make the result depend on the day.
const OFFLINE_DOCTOR = { EXPO_DOCTOR_ENABLE_DIRECTORY_CHECK: '0', EXPO_DOCTOR_WARN_ON_NETWORK_ERRORS: '1' }
// It reads npm's error messages, which `npm run --silent` would hide.
const DOCTOR_ENV = { ...OFFLINE_DOCTOR, npm_config_loglevel: 'notice' }

const [only, ...paths] = process.argv.slice(2)

await runSteps(
    {
        biome: () => runTool('biome', ['check', '--error-on-warnings', ...paths]),
        eslint: () => runTool('eslint', ['--max-warnings=0', ...paths]),
        types: () => {
            installPeers()
            return runTool('tsc', ['--build', ...(paths.length > 0 ? paths : TYPED)])
        },
        'dead-code': () => runTool('fallow', ['dead-code', '--fail-on-issues']),
        duplicates: () => runTool('fallow', ['dupes']),
        expo: () => runTool('expo-doctor', [], { cwd: 'frontend', env: DOCTOR_ENV }),
    },
    only,
)
