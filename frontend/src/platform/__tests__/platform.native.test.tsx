import { session } from '@/src/data/device'
import { Session } from '@/src/data/session'
import { startBackend } from '@/test/backend'
import { setConnected } from '@/test/fakes/network'
import { phone } from '@/test/phone'
import { printPage, sharePdf } from '../printer'
import { shareFile } from '../shareFile'

test('a page prints at its own size whatever the phone’s text size, and closing the dialog is no failure', async () => {
    phone.textSize = 130
    await printPage('<p>List</p>')
    await sharePdf('list.pdf', '<p>List</p>')
    phone.dismissesSheets = true
    await printPage('<p>List</p>')
    expect(phone.printed.map(({ textZoom }) => textZoom)).toEqual([100, 100])
})

test('a shared file reaches the share sheet, and replaces the last of its name', async () => {
    await shareFile('list.csv', 'text/csv', 'old')
    await shareFile('list.csv', 'text/csv', 'राम')

    expect(phone.shared.map(({ content }) => content.toString())).toEqual(['old', 'राम'])
    expect(phone.files.size).toBe(1)
})

test('signing in needs a connection, and a keychain that cannot be read signs out only at a restart', async () => {
    const backend = await startBackend()
    try {
        const email = 'advocate@example.com'
        await backend.register(email)
        await session.resume()
        setConnected(false)
        await expect(session.requestCode(email)).rejects.toMatchObject({ code: 'unreachable' })

        setConnected(true)
        await session.requestCode(email)
        await session.signIn(email, await backend.lastCode(email))
        await session.state.get().diary.sync()

        const { body } = await backend.call(phone.secrets.get('token'), 'GET', '/me')
        expect(body.user.email).toBe(email)

        jest.spyOn(phone.secrets, 'get').mockImplementation(() => {
            throw new Error('Could not decrypt the value')
        })
        await session.resume()
        expect(session.state.get().account.user.email).toBe(email)
        const restarted = new Session(session.host)
        await restarted.resume()
        expect(restarted.state.get()).toMatchObject({ started: true, account: null })
    } finally {
        await backend.close()
    }
})
