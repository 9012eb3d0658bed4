import { expect, onTestFinished, test, vi } from 'vitest'
import { textStore } from '../../platform/textStore.web'

/** An IndexedDB request or transaction that succeeds with `result`. */
function succeeding(result) {
    const request = { result }
    queueMicrotask(() => request.onsuccess())
    return request
}

test('the web store asks for persistent storage, and waits for the disk at each write', async () => {
    const persist = vi.fn()
    const transaction = vi.fn(() => ({ objectStore: () => ({ put: vi.fn(), transaction: succeeding() }) }))
    vi.stubGlobal('navigator', { storage: { persist } })
    vi.stubGlobal('indexedDB', { open: () => succeeding({ transaction }) })
    onTestFinished(() => vi.unstubAllGlobals())
    await textStore.set('queue/1', '{}')
    expect(persist).toHaveBeenCalledOnce()
    expect(transaction).toHaveBeenCalledWith(expect.any(String), 'readwrite', { durability: 'strict' })
})
