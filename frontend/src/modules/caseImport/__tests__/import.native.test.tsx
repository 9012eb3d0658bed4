import { REGISTER } from '@advocate-diary/domain/caseImport/__tests__/files'
import { act, fireEvent, screen } from 'expo-router/testing-library'
import { pickFile } from '@/src/platform/pickFile'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

test('a read-only workbook is imported with no signal, and leaves no copy on the phone', async () => {
    const { call, diary } = await openApp({ path: '/cases/import', now: new Date('2027-03-10T11:00:00').getTime() })
    phone.connected = false
    phone.nextDocument = { name: 'register.xlsx', content: REGISTER, readOnly: true }
    fireEvent.press(await screen.findByLabelText('Choose file'))
    await screen.findByText('3 new · 0 changed · 0 unchanged · 0 doubtful')
    expect([...phone.files.keys()].filter((uri) => uri.endsWith('.xlsx'))).toEqual([])
    fireEvent.press(screen.getByLabelText('Import'))
    await screen.findByText('Imported: 3 new cases.')

    phone.connected = true
    await act(() => diary.sync())
    const { items } = await call('GET', '/hearings?from=2027-03-10')
    expect(items.map(({ date }) => date)).toEqual(['2027-04-05', '2027-04-06'])
})

test('a second tap while the picker opens is not a failure', async () => {
    phone.nextDocument = { name: 'cases.csv', content: 'Case No' }
    expect(await Promise.all([pickFile(4), pickFile(4)])).toMatchObject([{ name: 'cases.csv' }, null])
})
