import { parseArgs } from 'node:util'
import { buildProduct } from './build/product'

const { values } = parseArgs({ options: { release: { type: 'boolean', default: false } } })
process.exitCode = (await buildProduct(values.release)) ? 0 : 1
