import { buildProduct } from './build/product'
import { ensureChromium } from './chromium'
import { runSteps, runTool } from './tools'

// What follows the kind goes to its runner, as in `npm run test:e2e -- outcome -t offline`.
const [kind, ...args] = process.argv.slice(2)

await runSteps(
    {
        native: () => runTool('jest', [...args], { cwd: 'frontend' }),
        e2e: async () =>
            (await ensureChromium()) && (await buildProduct()) && runTool('vitest', ['run', '--project=e2e', ...args]),
        unit: () => runTool('vitest', ['run', '--project=unit', ...args]),
    },
    kind,
)
