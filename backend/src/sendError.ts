/** What the mail and SMS senders throw. */
export interface SendError {
    code?: string
    /** The refusal, where the other side answered. */
    responseCode?: number
    syscall?: string
    /** Whether the whole mail had been written to the mail server. */
    written?: boolean
    cause?: SendError
}

// A gateway that is not listening, or whose TLS handshake failed.
const NO_CONNECTION = /ECONNREFUSED|CONNECT_TIMEOUT|CERT|UNABLE_TO_VERIFY|WRONG_VERSION|HANDSHAKE/

/** Whether the other side never had the message. After any other failure without an answer, it may have gone. */
export function neverReached(error: SendError): boolean {
    const { syscall = '', code = '' } = error.cause ?? error
    return error.written === false || ['connect', 'getaddrinfo'].includes(syscall) || NO_CONNECTION.test(code)
}
