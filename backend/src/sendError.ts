/** What the mail and SMS senders throw. */
export interface SendError {
    code?: string
    /** The refusal, where the other side answered. */
    responseCode?: number
    syscall?: string
    /** Which of nodemailer's waits ran out. */
    timeoutType?: string
    cause?: SendError
}

/** Whether no connection was made. After any other failure without an answer, the message may have gone. */
export function neverReached(error: SendError): boolean {
    const { syscall = '', code = '', timeoutType = '' } = error.cause ?? error
    return (
        ['connect', 'getaddrinfo'].includes(syscall) ||
        ['ECONNREFUSED', 'EDNS'].includes(code) ||
        ['CONNECT_TIMEOUT', 'GREETING_TIMEOUT', 'UPGRADE_TIMEOUT'].includes(timeoutType)
    )
}
