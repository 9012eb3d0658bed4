import type { Operation, Stamped } from '@advocate-diary/domain/operations/operation'
import { Refusal } from '@advocate-diary/domain/refusal'
import { HEADERS } from '@advocate-diary/domain/wire'
import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create } from 'axios'
import type { Host } from '../host'

const TIME_OUT_MS = 15_000

function unreachable(): Refusal {
    return new Refusal(0, 'unreachable', 'The server cannot be reached. Check your connection and try again.')
}

/** Whether the same request may succeed later, so that an edit must keep waiting. */
export function isPassing({ status }: Refusal): boolean {
    return status === 0 || status >= 500 || [401, 402, 408, 410, 429].includes(status)
}

/** The backend, as one token sees it. Every failure is a `Refusal`; status 0 means unreachable. */
export class Api {
    private readonly http: AxiosInstance
    private readonly refused: boolean
    private readonly onUnauthorized?: () => void

    constructor(host: Host, token?: string, onUnauthorized?: () => void) {
        this.onUnauthorized = onUnauthorized
        this.refused = host.apiIsRefused ?? false
        this.http = create({
            baseURL: `${host.apiUrl}/api`,
            timeout: TIME_OUT_MS,
            headers: token ? { authorization: `Bearer ${token}` } : {},
            validateStatus: null,
            ...(host.adapter && { adapter: host.adapter }),
        })
    }

    async call<T>(method: string, url: string, options: AxiosRequestConfig = {}): Promise<T> {
        const { data, status } = await this.request({ ...options, method, url })
        // A court's Wi-Fi sign-in page also answers 200.
        if (status !== 204 && typeof data !== 'object') throw unreachable()
        return data as T
    }

    /** Sends a queued edit and returns the feed number that covers it. */
    async send(operation: Operation, input: Stamped, key: string, cursor: string): Promise<number> {
        const fields: Record<string, unknown> = { ...input }
        const url = operation.path.replace(/:(\w+)/g, (_match, name: string) => {
            const value = encodeURIComponent(String(fields[name]))
            delete fields[name]
            return value
        })
        const reply = await this.request({
            method: operation.method,
            url,
            headers: { [HEADERS.idempotencyKey]: key, [HEADERS.cursor]: cursor },
            ...(operation.method === 'DELETE' ? { params: fields } : { data: fields }),
        })
        const position = Number.parseInt(reply.headers[HEADERS.position], 10)
        if (Number.isNaN(position)) throw unreachable()
        return position
    }

    private async request(config: AxiosRequestConfig): Promise<AxiosResponse> {
        if (this.refused) throw new Refusal(0, 'insecure', 'This app was built without an HTTPS server address.')
        const reply = await this.http.request(config).catch(() => {
            throw unreachable()
        })
        if (reply.status < 300) return reply
        if (reply.status === 413) throw new Refusal(413, 'too_large', 'This is too large to send at once.')
        // Only the backend's own word refuses an edit: a proxy's error page does not.
        const { code, message, fields } = reply.data ?? {}
        if (typeof code !== 'string' || typeof message !== 'string') throw unreachable()
        if (reply.status === 401) this.onUnauthorized?.()
        throw new Refusal(reply.status, code, message, fields)
    }
}
