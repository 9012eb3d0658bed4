import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library'
import { Dimensions } from 'react-native'
import { openApp } from '@/test/app'
import { phone } from '@/test/phone'

const DAY = '2027-03-10'
const now = new Date(`${DAY}T11:00:00`).getTime()

/** OS 1 and OS 2 travel together in one court. OS 3 is alone in another complex, and is listed on 12 April too. */
async function seed(call) {
    const add = async (path, fields) => (await call('POST', path, { id: randomUUID(), ...fields })).id
    const court = async (label, code, complex) =>
        add('/list-items', {
            kind: 'court',
            label,
            code,
            complexId: await add('/list-items', { kind: 'complex', label: complex }),
        })
    const city = await court('XXIV ADDL. CITY CIVIL JUDGE', 'CCH 28', 'City Civil Court')
    const mayo = await court('IV ADDL. SMALL CAUSES JUDGE', 'SCCH 6', 'Mayo Hall')
    const clientId = await add('/clients', { name: 'Meera Rao', phone: '+919876543210' })
    const caseIds = []
    for (const [at, courtId] of [city, city, mayo].entries()) {
        const fields = { caseNumber: `OS ${at + 1}/2027`, title: 'Rao v. Shah', clientSide: 'petitioner' }
        const caseId = await add('/cases', { ...fields, courtId, clientId, notes: 'Settle at ten lakh' })
        const last = await add('/hearings', { caseId, date: '2027-02-01' })
        await call('POST', `/hearings/${last}/outcome`, { nextDate: DAY, outcome: 'Last chance to cross' })
        caseIds.push(caseId)
    }
    await add('/hearings', { caseId: caseIds[2], date: '2027-04-12' })
    await add('/closures', { weekday: 6, weeks: [2] })
    await add('/leaves', { startsOn: '2027-04-19', endsOn: '2027-04-20' })
    return caseIds
}

async function tap(name) {
    const control = await screen.findByLabelText(name)
    await act(async () => void fireEvent.press(control))
}

test.each([1, 2])('a court day is worked with no signal, at %i times the usual size of text', async (fontScale) => {
    const size = { width: 390, height: 844, scale: 3, fontScale }
    Dimensions.set({ window: size, screen: size })
    const { call, diary, seeded } = await openApp({ now, seed })
    phone.connected = false
    await screen.findByText('SCCH 6')
    expect(screen.getAllByText(/^(City Civil Court|CCH 28|Mayo Hall)$/)).toHaveLength(3)

    await tap('What to say, OS 3/2027')
    expect(screen.getByText('Our side: Petitioner · Meera Rao')).toBeTruthy()
    expect(screen.getByText('Last date: Mon 1 Feb 2027 · Last chance to cross')).toBeTruthy()
    expect(screen.getByLabelText(/98765 ?43210/)).toBeTruthy()
    await tap('Passed over')
    await screen.findByLabelText(/^OS 3\/2027 .* Passed over/)

    await tap('Remaining')
    await tap('Record outcome, OS 1/2027')
    await tap('Saturday, 10 April 2027, No hearings, Second Saturday')
    expect(screen.getByText('That is a closed day: Second Saturday. Check the date.')).toBeTruthy()
    await tap('Monday, 19 April 2027, No hearings, On leave')
    expect(screen.getByText('You are on leave that day. Check the date.')).toBeTruthy()
    await tap('Monday, 12 April 2027, 1 hearing')
    await tap(/^Same for OS 2\/2027/)
    await tap('Save')
    await screen.findByText('2 of 3 recorded')
    expect(screen.getAllByTestId('hearing-row')).toHaveLength(1)

    await tap('Record outcome, OS 3/2027')
    await screen.findByLabelText('Monday, 12 April 2027, 3 hearings, Already in Mayo Hall')
    await tap(/^Tuesday, 13 April 2027/)
    await tap('Add deadline')
    fireEvent.changeText(screen.getByLabelText('What is due'), 'File the reply')
    fireEvent.changeText(screen.getByLabelText('Due date'), '1w')
    await tap('Save')
    await tap('Move it')
    await screen.findByText('Every hearing of this day is recorded')
    await screen.findByLabelText(/^1 deadline .*File the reply/)

    await tap('Share this day’s list')
    await waitFor(() => expect(phone.sharedTexts).toHaveLength(1))
    expect(phone.sharedTexts[0].split('\n').slice(2)).toEqual([
        '',
        'City Civil Court',
        'XXIV ADDL. CITY CIVIL JUDGE',
        '- OS 1/2027 · Rao v. Shah · Next Mon 12 Apr',
        '- OS 2/2027 · Rao v. Shah · Next Mon 12 Apr',
        '',
        'Mayo Hall',
        'IV ADDL. SMALL CAUSES JUDGE',
        '- OS 3/2027 · Rao v. Shah · Next Tue 13 Apr',
    ])

    phone.connected = true
    await act(() => diary.sync())
    const { items } = await call('GET', '/hearings?from=2027-03-11')
    expect(items.map(({ caseId, date }) => `${seeded.indexOf(caseId) + 1} ${date}`).sort()).toEqual([
        '1 2027-04-12',
        '2 2027-04-12',
        '3 2027-04-13',
    ])
})
