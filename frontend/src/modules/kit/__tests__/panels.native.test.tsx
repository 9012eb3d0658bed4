import { act, fireEvent, render, screen, waitFor } from 'expo-router/testing-library'
import { useState } from 'react'
import { DeviceEventEmitter, Platform, TextInput } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'
import { LayerHost } from '../Layer'
import { Panel } from '../Panel'
import { TextField } from '../TextField'

const press = async (name) => void fireEvent.press(await screen.findByLabelText(name))
const gone = (text) =>
    waitFor(() => expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0))
const close = () =>
    Platform.OS === 'android'
        ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
        : void fireEvent.press(screen.getAllByLabelText('Close').at(-1))

test('panels and questions that close together leave nothing over the screen', async () => {
    await openApp({ path: '/cases/new' })
    fireEvent.press(await screen.findByText('Find or add a client'))
    await press('New client')
    fireEvent.changeText(screen.getByLabelText('Name'), 'Lakshmi')
    await close()
    await press('Discard')
    await gone('Address')
    expect(phone.modals).toEqual([])

    await press('New client')
    fireEvent.changeText(screen.getByLabelText('Name'), 'Irfan')
    // A screen reader finds only the top panel.
    expect(screen.queryByLabelText('Case number')).toBeNull()
    expect(screen.getAllByLabelText('Close')).toHaveLength(1)
    await press('Add client')
    await gone('Address')
    expect(phone.modals).toEqual([])
    expect(screen.getByText('Irfan')).toBeTruthy()
    expect(screen.getByLabelText('Case number')).toBeTruthy()
})

test('a field two panels from its state is never set back while typing, and still takes its owner’s answer', () => {
    const drawn = []
    function Form() {
        const [text, setText] = useState('ra')
        return (
            <Panel title="Outer" onClose={jest.fn()}>
                <Panel title="Inner" onClose={jest.fn()}>
                    <TextField label="Name" value={text} onChangeText={(typed) => setText(typed.replace(/\d/, ''))} />
                </Panel>
            </Panel>
        )
    }
    render(
        <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
            <LayerHost>
                <Form />
            </LayerHost>
        </SafeAreaInsetsContext>,
    )
    const input = screen.UNSAFE_getByType(TextInput).instance
    input.componentDidUpdate = () => drawn.push(input.props.value)
    // As TextInput does, the field draws again on each key, and then sets the native text to its `value`.
    const type = (text) =>
        act(() => {
            input.props.onChangeText(text)
            input.forceUpdate()
        })

    type('ram')
    expect(new Set(drawn)).toEqual(new Set(['ram']))
    type('ram7')
    expect(drawn.at(-1)).toBe('ram')
})
