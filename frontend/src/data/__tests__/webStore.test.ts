import { expect, test, vi } from 'vitest'
import { textStore } from '../../platform/textStore.web'

/** An IndexedDB request or transaction that succeeds with `result`. */
function succeeding(result) {
    const request = { result }
    queueMicrotask(() => request.onsuccess())
    return request
}

test('the web store asks for persistent storage, waits for the disk at each write, and reopens once closed', async () => {
    const persist = vi.fn()
    const transaction = vi.fn(() => ({ objectStore: () => ({ put: vi.fn(), transaction: succeeding() }) }))
    vi.stubGlobal('navigator', { storage: { persist } })
    const database = Object.assign(new EventTarget(), { transaction })
    const open = vi.fn(() => succeeding(database))
    vi.stubGlobal('indexedDB', { open })
    await textStore.set('queue/1', '{}')
    expect(persist).toHaveBeenCalledOnce()
    expect(transaction).toHaveBeenCalledWith(expect.any(String), 'readwrite', { durability: 'strict' })

    database.dispatchEvent(new Event('close'))
    await textStore.set('queue/2', '{}')
    expect(open).toHaveBeenCalledTimes(2)
})
