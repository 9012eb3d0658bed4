import { join, resolve } from 'node:path'
import envPaths from 'env-paths'
import { z } from 'zod'
import type { DbLocation } from './db/open'
import { TRIAL_SMS_PER_DAY } from './messages/trialSms'

const COUNT_RULE = 'must be a whole number, 0 or more'
const PORT_RULE = 'must be a number from 0 to 65535'
const webAddress = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' })

const SETTINGS = z
    .object({
        PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(4000),
        HOST: z.string().default('127.0.0.1'),
        DATA_DIR: z.string().default(envPaths('advocate-diary', { suffix: '' }).data),
        BACKUP_DIR: z.string().optional(),
        DATABASE_URL: z
            .string()
            .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
            .optional(),
        PUBLIC_URL: webAddress.optional(),
        TRUST_PROXY: z.stringbool('must be true or false').default(false),
        SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
        MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
        SMS_GATEWAY_URL: webAddress
            .refine((url) => url.includes('{to}') && url.includes('{text}'), 'must hold {to} and {text}')
            .optional(),
        TRIAL_SMS_PER_DAY: z.coerce.number(COUNT_RULE).int(COUNT_RULE).min(0, COUNT_RULE).default(TRIAL_SMS_PER_DAY),
        SIGN_UP: z.enum(['open', 'invited'], 'must be open or invited').default('open'),
        PLAN_PAGE_URL: webAddress.optional(),
    })
    .refine((given) => !given.SMTP_URL || given.MAIL_FROM, { path: ['MAIL_FROM'], error: 'is needed with SMTP_URL' })

export type Config = z.output<typeof SETTINGS> & {
    database: DbLocation & { file: string }
    plansFile: string
    backupFolder: string
}

export const SETTING_NAMES = Object.keys(SETTINGS.shape)

/** An empty setting counts as unset. A wrong one is named without its value, which may hold a password. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
    const parsed = SETTINGS.safeParse(Object.fromEntries(SETTING_NAMES.map((name) => [name, env[name] || undefined])))
    if (!parsed.success) {
        throw new Error(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`)[0])
    }
    const { DATABASE_URL, DATA_DIR, BACKUP_DIR = join(DATA_DIR, 'backups') } = parsed.data
    return {
        ...parsed.data,
        backupFolder: resolve(BACKUP_DIR),
        plansFile: join(resolve(DATA_DIR), 'plans.json'),
        database: { databaseUrl: DATABASE_URL, file: join(resolve(DATA_DIR), 'diary.sqlite') },
    }
}
