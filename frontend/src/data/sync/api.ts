import { LIMITS } from '@advocate-diary/domain/limits'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import { type FeedPage, HEADERS } from '@advocate-diary/domain/wire'
import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create } from 'axios'
import type { Host } from '../host'
import { known } from '../rows/knownRows'
import { SILENCE_MS, untilSilent } from './silence'

function unreachable(): Refusal {
    return new Refusal(0, 'unreachable', 'The server cannot be reached. Check your connection and try again.')
}

/** A refusal is JSON, but comes as bytes to a request that asked for a file. */
function refusalIn({ data }: AxiosResponse, { responseType }: AxiosRequestConfig): Partial<Refusal> | undefined {
    if (responseType !== 'arraybuffer') return data
    try {
        return JSON.parse(new TextDecoder().decode(new Uint8Array(data)))
    } catch {
        return undefined
    }
}

interface FeedQuery {
    cursor: string | undefined
    limit?: number
    /** Seconds for which the backend may hold the request until it has news. */
    wait?: number
}

/** The backend, as one token sees it. Every failure is a `Refusal`; status 0 means unreachable. */
export class Api {
    private readonly defaults: AxiosRequestConfig
    /** Made at the first request, which a start does not wait for. */
    private http?: AxiosInstance
    private readonly refused: boolean
    private readonly onUnauthorized?: (code: string) => void

    constructor(host: Host, token?: string, onUnauthorized?: (code: string) => void) {
        this.onUnauthorized = onUnauthorized
        this.refused = host.apiIsRefused ?? false
        this.defaults = {
            baseURL: `${host.apiUrl}/api`,
            headers: token ? { authorization: `Bearer ${token}` } : {},
            validateStatus: null,
            ...(host.adapter && { adapter: host.adapter }),
        }
    }

    /** A `timeout` is how long the connection may be silent, however long the whole takes. */
    async call<T>(method: string, url: string, options: AxiosRequestConfig = {}): Promise<T> {
        const { data, status } = await this.request({ ...options, method, url })
        // A court's Wi-Fi sign-in page also answers 200.
        if (status !== 204 && typeof data !== 'object') throw unreachable()
        return data as T
    }

    /** A write that gets 410 if the cursor's history has been lost. */
    write<T>(url: string, data: object, cursor: string | undefined): Promise<T> {
        return this.call<T>('POST', url, { data, headers: { [HEADERS.cursor]: cursor } })
    }

    async feed(query: FeedQuery, signal?: AbortSignal): Promise<FeedPage> {
        const params = { limit: LIMITS.feedPage, entities: ENTITIES.join(), ...query }
        const timeout = SILENCE_MS + 1_000 * (query.wait ?? 0)
        const page = await this.call<FeedPage>('GET', '/sync', { params, timeout, signal })
        return { ...page, changes: known(page.changes) }
    }

    private async request(config: AxiosRequestConfig): Promise<AxiosResponse> {
        if (this.refused) throw new Refusal(0, 'insecure', 'This app was built without an HTTPS server address.')
        this.http ??= create(this.defaults)
        const reply = await untilSilent(this.http, config).catch(() => {
            throw unreachable()
        })
        if (reply.status < 300) return reply
        if (reply.status === 413) throw new Refusal(413, 'too_large', 'This is too large to send at once.')
        // Only the backend's own word refuses an edit: a proxy's error page does not.
        const { code, message, fields } = refusalIn(reply, config) ?? {}
        if (typeof code !== 'string' || typeof message !== 'string') throw unreachable()
        if (reply.status === 401) this.onUnauthorized?.(code)
        throw new Refusal(reply.status, code, message, fields)
    }
}
