import axios from 'axios'

test.each([
    ['http://diary.test', 'insecure', 0],
    ['https://diary.test', 'unreachable', 1],
])('a release build with %s: %s', async (address, code, requests) => {
    const adapter = jest.fn().mockRejectedValue(new Error('Network Error'))
    process.env.EXPO_PUBLIC_API_URL = address
    jest.doMock('axios', () => ({ ...axios, create: (options) => axios.create({ ...options, adapter }) }))
    await jest.isolateModulesAsync(async () => {
        global.__DEV__ = false
        await import('../apiUrl').finally(() => Object.assign(global, { __DEV__: true }))
        const { session } = await import('@/src/data/device')
        await expect(session.requestCode('a@example.com')).rejects.toMatchObject({ code })
    })
    expect(adapter).toHaveBeenCalledTimes(requests)
})
