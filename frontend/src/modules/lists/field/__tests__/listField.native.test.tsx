import '@/src/locales/i18n'
import { addListItem } from '@advocate-diary/domain/operations/lists/addListItem'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Picker } from '@react-native-picker/picker'
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native'
import { useState } from 'react'
import { Platform } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { session } from '@/src/data/device'
import type { Diary } from '@/src/data/diary'
import { DiaryContext } from '@/src/data/hooks/useDiary'
import { startBackend } from '@/test/backend'
import { phone } from '@/test/phone'
import { LayerHost } from '../../../kit/Layer'
import { QuestionHost } from '../../../kit/QuestionHost'
import { itemsOf, labelOf } from '../../listItems'
import { AddManyPanel } from '../../setup/AddManyPanel'
import { ListField } from '../ListField'

let backend: Awaited<ReturnType<typeof startBackend>>
let diary: Diary
let chosen: string | null
let users = 0

beforeAll(async () => {
    backend = await startBackend()
})
afterAll(() => backend.close())

// Every test runs with no connection, once the diary is on the phone.
beforeEach(async () => {
    const email = `advocate${users++}@example.com`
    await backend.register(email)
    await session.requestCode(email)
    await session.signIn(email, await backend.lastCode(email))
    diary = session.state.get().diary
    await diary.sync()
    phone.connected = false
    chosen = null
})

function Form(props) {
    const [value, setValue] = useState(props.value ?? null)
    const change = (id) => {
        chosen = labelOf(diary.rows, id)
        setValue(id)
    }
    return <ListField label="Field" {...props} value={value} onChange={change} />
}

function show(element) {
    render(
        <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
            <DiaryContext value={diary}>
                <LayerHost>
                    {element}
                    <QuestionHost />
                </LayerHost>
            </DiaryContext>
        </SafeAreaInsetsContext>,
    )
}

async function press(name, role = 'button') {
    const target = await screen.findByRole(role, { name })
    await act(async () => fireEvent.press(target))
}

async function find(query) {
    await press('Find or add: Field')
    fireEvent.changeText(screen.getByLabelText('Name, code or initials'), query)
}

/** iOS keeps its wheel in a panel. */
async function openPicker() {
    if (Platform.OS === 'ios') await press(/^Field/)
    const picker = screen.UNSAFE_getByType(Picker)
    return { picker, options: picker.props.children.map(({ props }) => props) }
}

test('the picker lists the items in order, and a suggestion waits for its tap', async () => {
    show(<Form kind="caseType" caseNumber="O.S. 123/2024" />)
    expect(chosen).toBeNull()
    await press('Suggested for Field: Original Suit')
    expect(chosen).toBe('Original Suit')

    const { picker, options } = await openPicker()
    expect(options.map(({ label }) => label)).toEqual([
        'None',
        ...itemsOf(diary.rows, 'caseType').map(({ label }) => label),
    ])
    await act(async () => fireEvent(picker, 'valueChange', options[2].value))
    expect(chosen).toBe('Commercial Suit')
})

test('an archived value is shown and left alone', async () => {
    const id = diary.newId()
    await diary.perform(addListItem, { id, kind: 'court', label: 'Old Court', archived: true })
    show(<Form required kind="court" value={id} />)
    const { picker, options } = await openPicker()
    expect(options).toEqual([{ value: id, label: 'Old Court (archived)' }])
    expect([picker.props.selectedValue, chosen]).toEqual([id, null])
})

test('Find asks about a near miss, adds a new label, and forgets recent choices at sign-out', async () => {
    show(<Form kind="stage" />)
    await find('Appereance')
    await press('Add “Appereance”')
    await press('Use “Appearance”')
    await waitFor(() => expect(chosen).toBe('Appearance'))
    await find('Local inspection')
    await press('Add “Local inspection”')
    await waitFor(() => expect(chosen).toBe('Local inspection'))
    await find('')
    expect(screen.getAllByRole('button', { name: /, Recent$/ })).toHaveLength(2)

    const stored = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.includes('recentChoices'))
    expect(await stored()).toHaveLength(1)
    screen.unmount()
    await session.signOut()
    expect(await stored()).toEqual([])
})

test('an empty list of courts offers starter courts to tick', async () => {
    show(<Form required kind="court" />)
    await press('Starter courts')
    await press(/^High Court/, 'checkbox')
    await press('Add 1 court')
    await waitFor(() => expect(itemsOf(diary.rows, 'court')).toMatchObject([{ label: 'High Court', code: 'HC' }]))
})

test('a CSV file from the phone’s picker is added', async () => {
    phone.nextDocument = { name: 'courts.csv', content: 'Label;Code\r\nकुटुंब न्यायालय;FC\r\n' }
    const onClose = jest.fn()
    show(<AddManyPanel kind="court" onClose={onClose} />)
    fireEvent.press(screen.getByRole('button', { name: 'Choose a CSV file' }))
    await press('Add 1 court')
    await waitFor(() => expect(onClose).toHaveBeenCalled())
    expect(itemsOf(diary.rows, 'court')).toMatchObject([{ label: 'कुटुंब न्यायालय', code: 'FC' }])
})
