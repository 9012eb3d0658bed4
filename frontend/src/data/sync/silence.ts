import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios'

export const SILENCE_MS = 15_000

// Sent bytes are reported once the system has them, and on a weak signal its buffer then drains in silence.
const SYSTEM_BUFFER_BYTES = 256_000
const SLOWEST_BYTES_PER_MS = 2

/** Makes a request that is given up only when nothing has moved for `timeout`. */
export async function untilSilent(
    http: AxiosInstance,
    { timeout = SILENCE_MS, signal, ...config }: AxiosRequestConfig,
): Promise<AxiosResponse> {
    const request = new AbortController()
    const giveUp = (): void => request.abort()
    let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(giveUp, timeout)
    const allow = (silence: number): void => {
        // Axios may report progress once more after the reply.
        if (timer === undefined) return
        clearTimeout(timer)
        timer = setTimeout(giveUp, silence)
    }
    signal?.addEventListener?.('abort', giveUp)
    try {
        return await http.request({
            ...config,
            signal: request.signal,
            onDownloadProgress(event) {
                allow(timeout)
                config.onDownloadProgress?.(event)
            },
            onUploadProgress: ({ loaded }) =>
                allow(timeout + Math.min(loaded, SYSTEM_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS),
        })
    } finally {
        clearTimeout(timer)
        timer = undefined
    }
}
