// Packs the product, installs it in an empty folder and uses it there. Apart from `npm test`, as it may compile SQLite.
import { ensureChromium } from './chromium'
import { runTool } from './tools'

const args = ['run', '--project=package', ...process.argv.slice(2)]
process.exitCode = (await ensureChromium()) && (await runTool('vitest', args)) ? 0 : 1
