import '@/src/locales/i18n'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'
import { DeviceEventEmitter, Platform, StyleSheet, TextInput } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'
import { ask } from '../ask'
import { LayerHost } from '../Layer'
import { Panel } from '../Panel'
import { QuestionHost } from '../QuestionHost'
import { TextField } from '../TextField'
import { TimeField } from '../TimeField'

const press = async (name) => void fireEvent.press(await screen.findByLabelText(name))
const gone = (text) =>
    waitFor(() => expect(screen.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0))
const close = () =>
    Platform.OS === 'android'
        ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
        : void fireEvent.press(screen.getAllByLabelText('Close').at(-1))

function Host({ children }) {
    return (
        <SafeAreaInsetsContext value={{ top: 90, right: 80, bottom: 70, left: 60 }}>
            <LayerHost>{children}</LayerHost>
        </SafeAreaInsetsContext>
    )
}

/** The least room between a text and one edge of the screen. */
function roomBeside(text, edge) {
    let room = 0
    for (let node = screen.getByText(text); node; node = node.parent) {
        const style = (typeof node.type === 'string' && StyleSheet.flatten(node.props.style)) || {}
        room += (style[`margin${edge}`] ?? 0) + (style[`padding${edge}`] ?? 0)
    }
    return room
}

test('panels and questions keep clear of the system’s bars and cut-outs on every side', async () => {
    const clearEdges = (text) =>
        Object.entries({ Top: 90, Right: 80, Bottom: 70, Left: 60 }).filter(
            ([edge, inset]) => roomBeside(text, edge) >= inset,
        )
    render(<Panel title="Payment" onClose={jest.fn()} />, { wrapper: Host })
    expect(clearEdges('Payment')).toHaveLength(4)

    render(<QuestionHost />, { wrapper: Host })
    act(() => void ask({ title: 'Keep both?', choices: [] }))
    expect(clearEdges('Keep both?')).toHaveLength(4)
    await press('Cancel')
})

if (Platform.OS === 'android') {
    test('a panel that opens while the keyboard stays up is above it, until it goes', async () => {
        const keyboard = (event, height) =>
            act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { height, screenY: 800 - height } }))
        await keyboard('keyboardDidShow', 300)
        render(<Panel title="New client" onClose={jest.fn()} />, { wrapper: Host })
        expect(roomBeside('New client', 'Bottom')).toBe(370)
        await keyboard('keyboardDidHide', 0)
        expect(roomBeside('New client', 'Bottom')).toBe(70)
    })
}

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
    render(<Form />, { wrapper: Host })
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

test('a time that is being picked stays while the screen draws again', () => {
    const onChange = jest.fn()
    const field = () => <TimeField label="Time" value="08:00" onChange={onChange} />
    render(field(), { wrapper: Host })
    fireEvent.press(screen.getByText('08:00'))
    const picked = new Date('2001-01-15T06:30')
    if (Platform.OS === 'android') phone.timeDialog.value = picked
    else fireEvent(screen.getByTestId('time-picker'), 'valueChange', {}, picked)

    screen.rerender(field())
    if (Platform.OS === 'android') act(() => phone.timeDialog.onValueChange({}, phone.timeDialog.value))
    else fireEvent.press(screen.getByText('Done'))
    expect(onChange.mock.calls).toEqual([['06:30']])
})
