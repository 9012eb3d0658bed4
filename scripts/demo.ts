import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { startStandIn } from '@advocate-diary/backend/standIn'
import { localDate } from '@advocate-diary/domain/dates/days'
import { CITY_CASES } from '../demo/practice'
import { seedPractice } from '../demo/seedPractice'
import { buildProduct } from './build/product'
import { SERVER_FILE } from './build/server'

const EMAIL = 'demo@example.com'

if (!(await buildProduct())) process.exit(1)
const folder = mkdtempSync(join(tmpdir(), 'advocate-diary-demo-'))
process.on('exit', () => rmSync(folder, { recursive: true, force: true }))

const seeding = await startStandIn({ file: join(folder, 'diary.sqlite') })
const { firm } = await seeding.register(EMAIL, { name: 'Demo Chambers' })
await seedPractice(seeding.db, firm, {
    cases: Number(process.env.DEMO_CASES ?? CITY_CASES),
    today: localDate(Date.now()),
})
await seeding.close()

// The demo touches no real database and sends nothing.
for (const name of ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'SMS_GATEWAY_URL']) delete process.env[name]
process.env.DATA_DIR = folder
console.log(`Sign in as ${EMAIL}; the code is printed here. The data is thrown away when you stop.`)
await import(pathToFileURL(SERVER_FILE).href)
