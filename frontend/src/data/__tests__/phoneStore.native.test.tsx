import { createClient } from '@advocate-diary/domain/operations/clients/createClient'
import { act, screen } from 'expo-router/testing-library'
import { Platform } from 'react-native'
import { openApp } from '@/test/app'
import { storage } from '@/test/fakes/asyncStorage'
import { setConnected } from '@/test/fakes/network'
import { phone } from '@/test/phone'
import { session } from '../device'
import { Session } from '../session'

async function restart() {
    const restarted = new Session(session.host)
    await restarted.resume()
    return restarted.state.get().diary
}

const addClient = (diary, name) => diary.perform(createClient, { id: diary.newId(), name })
const queued = (diary) => diary.state.get().edits.map(({ input }) => input.name)

test('an edit that a full phone refused is gone, so saving again makes it once', async () => {
    const { diary } = await openApp()
    await act(async () => {
        setConnected(false)
        storage.full = true
        await expect(addClient(diary, 'Sita')).rejects.toMatchObject({ code: 'not_stored' })
        storage.full = false
        await addClient(diary, 'Sita')
    })
    expect(queued(await restart())).toEqual(['Sita'])
})

const onAndroid = Platform.OS === 'android' ? test : test.skip

onAndroid('the queue outlives a deleted database, the user is told, and signing out clears its file', async () => {
    const { diary, call } = await openApp()
    await act(async () => {
        setConnected(false)
        await addClient(diary, 'Sita')
    })
    storage.failsToOpen = true
    const reopened = await restart()
    expect([queued(reopened), reopened.state.get().usable]).toEqual([['Sita'], false])
    await act(() => session.resume())
    await screen.findByText(/the diary has to load again/)

    await act(async () => {
        setConnected(true)
        await reopened.sync()
    })
    expect((await call('GET', '/clients')).items).toMatchObject([{ name: 'Sita' }])
    await act(async () => {
        setConnected(false)
        await addClient(diary, 'Ram')
        await session.signOut()
    })
    expect([...phone.files.keys()]).toEqual([])
})
