import { existsSync } from 'node:fs'
import { type AddressInfo, isIPv6 } from 'node:net'
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import type { FastifyInstance } from 'fastify'
import { buildApp } from '../app'
import { DailyBackups } from '../backup/dailyBackups'
import type { Config } from '../config'
import { openDatabase } from '../db/open'
import { readPlans } from '../firms/plans'
import { startJobs } from '../jobs/startJobs'
import { smtpSender } from '../mail'
import { gatewaySender } from '../sms'
import type { Command } from './command'

/** How long requests under way may take to finish once the server is told to stop. */
const GRACE_MS = 5_000

/** Resolves with the address to open. */
async function listen(app: FastifyInstance, { HOST, PORT }: Config): Promise<string> {
    try {
        await app.listen({ host: HOST, port: PORT })
    } catch (cause) {
        const { code } = cause as NodeJS.ErrnoException
        if (code === 'EADDRINUSE') throw new Error(`Port ${PORT} is in use. Stop what uses it, or set PORT.`, { cause })
        throw new Error(`Cannot listen on ${HOST} port ${PORT} (${code}). Check HOST and PORT.`, { cause })
    }
    return `http://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${(app.server.address() as AddressInfo).port}`
}

export const serve: Command = {
    name: 'serve',
    summary: 'Serve the API and the web app (the default)',
    async run(args, config) {
        parseArgs({ args })
        const { SMTP_URL, MAIL_FROM, SMS_GATEWAY_URL, PUBLIC_URL, TRUST_PROXY, database } = config
        // The build bundles this file into the command's script, and puts the web app beside it.
        const web = fileURLToPath(new URL('web', import.meta.url))
        const webDir = existsSync(web) ? web : undefined
        const sendMail = SMTP_URL && MAIL_FROM ? smtpSender(SMTP_URL, MAIL_FROM) : undefined
        const sendSms = SMS_GATEWAY_URL ? gatewaySender(SMS_GATEWAY_URL) : undefined
        const backups = new DailyBackups(config.backupFolder)
        const db = await openDatabase(database)
        try {
            const services = {
                db,
                now: Date.now,
                sendMail,
                sendSms,
                log: console.log,
                publicUrl: PUBLIC_URL,
                plans: readPlans(config.plansFile),
                planPageUrl: config.PLAN_PAGE_URL,
                invitedOnly: config.SIGN_UP === 'invited',
                trialSmsPerDay: config.TRIAL_SMS_PER_DAY,
                lastBackupAt: () => backups.lastMadeAt(),
            }
            const app = await buildApp(services, { webDir, trustProxy: TRUST_PROXY })
            const address = await listen(app, config)
            const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve))
            console.log(`Advocate Diary is running at ${address}${PUBLIC_URL ? ` (public: ${PUBLIC_URL})` : ''}`)
            console.log(`Its data is in ${database.databaseUrl ? 'PostgreSQL' : database.file}`)
            console.log(`Daily backups go to ${config.backupFolder}`)
            if (!webDir) console.log('The web app is not built, so only the API is served.')
            if (!sendMail) console.log('SMTP_URL is not set, so sign-in codes appear here.')
            const stopJobs = startJobs(services, { 'Backing up': (_, stop) => backups.makeTodays(services, stop) })
            await stopped
            setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref()
            await Promise.all([app.close(), stopJobs()])
        } finally {
            await db.destroy()
        }
    },
}
