// Exports the phones' JavaScript, which catches imports that only the web accepts. It needs no native SDK.
import { resolve } from 'node:path'
import { runTool } from './tools'

const args = ['export', '--platform', 'android', '--platform', 'ios', '--output-dir', resolve('.cache/phones')]
// Hermes's compiler has no build for Linux on Arm.
if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode')

process.exitCode = (await runTool('expo', args, { cwd: 'frontend' })) ? 0 : 1
