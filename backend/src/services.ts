import type { Db } from './db/tables'
import type { Plan } from './firms/plans'
import type { SendMail } from './mail'
import type { SendSms } from './sms'

/** All that the backend takes from outside. The stand-in swaps these and nothing else. */
export interface Services {
    db: Db
    /** In milliseconds. */
    now(): number
    /** Absent where no mail server is set up. */
    sendMail?: SendMail
    /** Absent where no SMS gateway is set up. */
    sendSms?: SendSms
    /** The address that users open. */
    publicUrl?: string
    /** By default the built-in ones. */
    plans?: readonly Plan[]
    /** Replaces the built-in plan page. */
    planPageUrl?: string
    /** Closes registration to all but invited and admitted addresses. */
    invitedOnly?: boolean
    /** The SMS that all firms on trial may send between them. */
    trialSmsPerDay?: number
    lastBackupAt?(): Date | undefined
    /** Writes a line to the server's terminal. Never give it a token, a query string or a case's content. */
    log(line: string): void
}
