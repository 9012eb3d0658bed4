import { ecourtsCase, HAND_DIARY, myCases, REGISTER } from '@advocate-diary/domain/caseImport/__tests__/files'
import { activeItems } from '@advocate-diary/domain/lists/choices'
import { complexOf, itemOf } from '@advocate-diary/domain/lists/keeper'
import { closeCase } from '@advocate-diary/domain/operations/cases/closeCase'
import { createCase } from '@advocate-diary/domain/operations/cases/createCase'
import { deleteCase } from '@advocate-diary/domain/operations/cases/deleteCase'
import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { derivedId } from '@advocate-diary/domain/operations/derivedId'
import { recordOutcome } from '@advocate-diary/domain/operations/hearings/recordOutcome'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { importCases } from '@advocate-diary/domain/operations/imports/importCases'
import { addListItem } from '@advocate-diary/domain/operations/lists/addListItem'
import { updateSettings } from '@advocate-diary/domain/operations/settings/updateSettings'
import { describe, expect, test } from 'vitest'
import { openPractice, syncAll, TODAY } from '@/src/data/__tests__/support/practice'
import { recentImports, takeBack } from '../imports'
import { bareDiary, caseNumbered, datesOf, importFile, liveCases, shownRows } from './importing'

const listed = (last, next, fields = {}) =>
    myCases(ecourtsCase(1, { date_last_list: `2027-${last}`, date_next_list: next && `2027-${next}`, ...fields }))
const FIRST = listed('02-01', '03-15')
const labelsOf = ({ rows }, kind) => activeItems(rows.listOf(kind)).map(({ label }) => label)
const nextOf = (diary, number = 1) =>
    diary.rows.hearingsOf(caseNumbered(diary, number).id).find(({ state }) => state === 'scheduled')

async function diaryFrom(file) {
    const diary = bareDiary()
    await importFile(diary, file)
    return diary
}

async function typeCase(diary, court, fields) {
    const [id, courtId] = [diary.newId(), diary.newId()]
    await diary.perform(addListItem, { id: courtId, kind: 'court', label: court })
    await diary.perform(createCase, { id, courtId, caseNumber: 'OS 1/24', title: 'Typed v. Earlier', ...fields })
    return id
}

describe('after a file with 1 February and 15 March, a later one', () => {
    test.each([
        ['carries the hearing forward', listed('03-15', '04-20'), ['03-15 imported', '04-20 scheduled']],
        ['carries two forward', listed('03-18', '04-20'), ['03-15 imported', '03-18 imported', '04-20 scheduled']],
        ['without a next date leaves the outcome to the user', listed('03-15', null), ['03-15 scheduled']],
        ['keeps a differing date as a clash', listed('02-01', '03-25'), ['03-15 scheduled', '03-25 clash']],
        [
            'does so after a hearing that the diary never had',
            listed('03-02', '03-25'),
            ['03-02 imported', '03-15 scheduled', '03-25 clash'],
        ],
        ['records a decision', listed('03-15', '04-20', { date_of_decision: '2027-03-15' }), ['03-15 imported']],
        [
            'cancels the date of a case decided early',
            listed('03-02', null, { date_of_decision: '2027-03-02' }),
            ['03-02 imported', '03-15 cancelled'],
        ],
        ['that is stale changes nothing', listed('01-05', '02-01'), ['03-15 scheduled']],
    ])('%s', async (_what, file, dates) => {
        const diary = await diaryFrom(FIRST)
        await importFile(diary, file, { today: '2027-03-20' })
        expect(datesOf(diary, 1)).toEqual(['02-01 imported', ...dates])
        expect(caseNumbered(diary, 1).status).toBe(/decision\\":\\"/.test(file) ? 'disposed' : 'open')
        expect((await importFile(diary, FIRST, { today: '2027-03-20' })).standings).toEqual(['unchanged'])
    })

    test('catches a date that was misheard in court', async () => {
        const diary = await diaryFrom(FIRST)
        await diary.perform(recordOutcome, { id: nextOf(diary).id, nextDate: '2027-04-13', outcome: 'PW-1 examined' })
        await importFile(diary, listed('03-15', '04-30'), { today: '2027-03-20' })
        expect(datesOf(diary, 1)).toEqual(['02-01 imported', '03-15 done', '04-13 scheduled', '04-30 clash'])
    })

    test.each([
        ['file', '03-25', 'V ADDL. CIVIL JUDGE'],
        ['diary', '03-15', 'II ADDL. CIVIL JUDGE'],
    ])(
        'takes the %s’s date and court when told to, and neither file raises the date again',
        async (side, date, court) => {
            const diary = await diaryFrom(FIRST)
            const moved = listed('02-01', '03-25', { court_no_desg_name: 'V ADDL. CIVIL JUDGE' })
            await importFile(diary, moved, { dates: { 1: side }, courts: { 1: side } })
            for (const file of [FIRST, moved]) expect((await importFile(diary, file)).standings).toEqual(['unchanged'])
            expect(datesOf(diary, 1)).toEqual(['02-01 imported', `${date} scheduled`])
            expect(itemOf(diary.rows, caseNumbered(diary, 1).courtId).label).toBe(court)
        },
    )

    test('fills blanks, overwrites no text, and keeps a new number beside the old', async () => {
        const diary = await diaryFrom(FIRST)
        await importFile(diary, listed('02-01', '03-15', { note: 'File 9', petparty_name: 'Other', reg_no: 88 }))
        expect(liveCases(diary)).toMatchObject([
            { title: 'Plaintiff 1 v. Tilak Stores', notes: 'File 9', otherNumbers: ['O.S. 88/2024'] },
        ])
    })

    test('neither reopens a closed case nor revives a deleted one', async () => {
        const diary = await diaryFrom(FIRST)
        const { id } = caseNumbered(diary, 1)
        await diary.perform(closeCase, { id, cancelHearingIds: [nextOf(diary).id] })
        await importFile(diary, listed('03-15', '04-20'))
        expect([caseNumbered(diary, 1).status, datesOf(diary, 1).at(-1)]).toEqual(['closed', '04-20 clash'])
        await diary.perform(deleteCase, { id })
        expect((await importFile(diary, listed('04-20', '05-20'))).standings).toEqual(['unchanged'])
    })
})

test('each CNR prefix gives a complex, named with its district where names collide', async () => {
    const diary = await diaryFrom(
        myCases(
            ecourtsCase(1),
            ecourtsCase(2, { establishment_name: 'Civil Courts, Talpur' }),
            ecourtsCase(1, { cino: 'YYVD020000012024', district_name: 'VADGAON' }),
            ecourtsCase(4, { cino: 'YYTP070000042024', establishment_name: 'FAMILY COURT' }),
        ),
    )
    expect(labelsOf(diary, 'complex')).toEqual(['CIVIL COURT, TALPUR', 'CIVIL COURT, VADGAON', 'FAMILY COURT'])
    expect([liveCases(diary).length, labelsOf(diary, 'court').length]).toEqual([4, 3])
    expect(labelsOf(await diaryFrom(REGISTER), 'complex')).toEqual(['Talpur', 'Vadgaon'])
})

test('new courts go from A to Z, with numbers by value, after the existing ones', async () => {
    const diary = await diaryFrom('Case No,Court\nOS 9/20,Rent Court')
    const courts = ['Court 10', 'IX Addl Judge', 'Rent Court', 'Court 2', 'V Additional Judge']
    await importFile(diary, `Case No,Court\n${courts.map((court, at) => `OS ${at + 1}/24,${court}`).join('\n')}`)
    expect(labelsOf(diary, 'court')).toEqual([
        'Rent Court',
        'V Additional Judge',
        'IX Addl Judge',
        'Court 2',
        'Court 10',
    ])
})

test('alike labels become one, unless the user keeps them apart', async () => {
    const file = myCases(ecourtsCase(1, { purpose_name: 'EVIDENCES' }), ecourtsCase(2), ecourtsCase(3))
    const [joined, parted] = [bareDiary(), bareDiary()]
    const { alike } = await importFile(joined, file)
    await importFile(parted, file, { apart: new Set(alike.map(({ key }) => key)) })
    expect([labelsOf(joined, 'purpose'), labelsOf(parted, 'purpose')]).toEqual([
        ['EVIDENCE'],
        ['EVIDENCE', 'EVIDENCES'],
    ])
})

test.each(['II Addl Civil Judge', '2nd Additional Civil Judge'])(
    'a case typed earlier in %j is not doubled',
    async (court) => {
        const diary = bareDiary()
        const id = await typeCase(diary, court, { title: 'Shaikh v. Naik' })
        const elsewhere = {
            cino: 'YYVD020000012024',
            district_name: 'VADGAON',
            petparty_name: 'SHAIKH',
            resparty_name: 'NAIK',
        }
        expect((await importFile(diary, myCases(ecourtsCase(1), ecourtsCase(1, elsewhere)))).standings).toEqual([
            'new',
            'changed',
        ])
        const { cnr, courtId } = diary.rows.get('cases', id)
        expect([cnr, complexOf(diary.rows, itemOf(diary.rows, courtId))?.label]).toEqual([
            elsewhere.cino,
            'CIVIL COURT, VADGAON',
        ])
    },
)

test.each([
    [{}, 2],
    [{ 1: true }, 1],
])('the same number in another court is only proposed (%j)', async (twins, cases) => {
    const diary = bareDiary()
    const id = await typeCase(diary, 'Family Court')
    expect((await importFile(diary, FIRST, { twins })).cases).toMatchObject([{ twin: { id } }])
    expect(liveCases(diary)).toHaveLength(cases)
})

test.each(['1/2024', 'Original Suit 1 of 24'])('a case typed as %j is proposed by its parties', async (caseNumber) => {
    const diary = bareDiary()
    const id = await typeCase(diary, 'II Addl Civil Judge', { caseNumber, title: 'Plaintiff 1 vs Tilak' })
    expect((await importFile(diary, FIRST)).cases).toMatchObject([{ twin: { id } }])
})

test.each(['OS 57/22', 'Not numbered', 'OS __/27'])(
    'rows of other parties under %j keep their own dates',
    async (number) => {
        const first = `Case No,Parties,Court,Next date\n${number},State v Gore,Civil Judge,15.4.27`
        const both = `${first}\n${number},State v Patil,Civil Judge,20.4.27`
        for (const diary of [bareDiary(), await diaryFrom(first)]) {
            await importFile(diary, both)
            expect(liveCases(diary).map(({ id }) => diary.rows.hearingsOf(id).map(({ date }) => date))).toEqual([
                ['2027-04-15'],
                ['2027-04-20'],
            ])
            expect((await importFile(diary, both)).standings).toEqual(['unchanged', 'unchanged'])
        }
    },
)

test('a register imported after the court’s file adds its clients, though it names the complex by its town', async () => {
    const diary = await diaryFrom(FIRST)
    await importFile(
        diary,
        'Case No,Parties,Court,Place,Client\nOS 1/24,Plaintiff 1 vs Tilak,II Addl Civil Judge,Talpur,Tilak',
    )
    expect(liveCases(diary).map(({ clientId }) => diary.rows.get('clients', clientId).name)).toEqual(['Tilak'])
    expect(labelsOf(diary, 'complex')).toEqual(['CIVIL COURT'])
})

test('a sheet with a row for each hearing gives one case, at its latest', async () => {
    const diary = await diaryFrom(
        'Date,Case No,Court,Next date\n4.1.27,OS 1/24,CJM,1.2.27\n1.2.27,O.S. 1/2024,CJM,15.3.27',
    )
    expect(datesOf(diary, 1)).toEqual(['02-01 imported', '03-15 scheduled'])
    expect(liveCases(diary)).toHaveLength(1)
})

test('Undo keeps an edited case with its court and client, and is offered for a week', async () => {
    const diary = bareDiary()
    const { past } = await importFile(diary, HAND_DIARY)
    await diary.perform(updateCase, { id: caseNumbered(diary, 31).id, opposingLawyerName: 'APP' })
    expect(await takeBack(diary, past)).toBe(1)
    expect([liveCases(diary).length, labelsOf(diary, 'court')]).toEqual([1, ['ASJ-2']])
    expect(diary.rows.all('clients').filter(({ deletedAt }) => !deletedAt)).toMatchObject([{ name: 'Balraj' }])
    expect((await importFile(diary, HAND_DIARY)).standings).toEqual(['unchanged', 'new', 'new', 'new'])
    expect(await recentImports(diary, '2027-03-17')).toHaveLength(1)
    expect(await recentImports(diary, '2027-03-18')).toEqual([])
})

test('an import cannot take an id that is kept for an outcome’s next hearing', async () => {
    const id = derivedId('any hearing')
    for (const entries of [{ clients: [{ id, name: 'Gore' }] }, { labels: [{ id, kind: 'stage', label: 'Steps' }] }]) {
        await expect(bareDiary().perform(importCases, { ...entries, today: TODAY })).rejects.toMatchObject({
            status: 422,
        })
    }
})

describe('with the backend', () => {
    test('an import that is killed offline is finished by importing again, and undone whole', async () => {
        const { device } = await openPractice(3)
        const phone = await device()
        await phone.diary.perform(updateSettings, { defaultVisibility: 'firm' })
        const before = shownRows(phone.diary)
        const file = myCases(...Array.from({ length: 60 }, (_, at) => ecourtsCase(at + 1, { note: 'न'.repeat(9_000) })))
        phone.online = false
        const { diary } = phone
        const perform = diary.perform.bind(diary)
        await new Promise((killed) => {
            diary.perform = (...edit) => new Promise(() => void perform(...edit).then(killed))
            void importFile(diary, file)
        })
        await phone.start()
        await phone.diary.sync()
        expect(new Set((await importFile(phone.diary, file)).standings)).toEqual(new Set(['unchanged', 'new']))
        phone.online = true
        await phone.diary.sync()
        const laptop = await device()
        const imported = liveCases(laptop.diary).filter(({ cnr }) => cnr?.startsWith('YY'))
        expect(imported.map(({ visibility }) => visibility)).toEqual(Array(60).fill('firm'))
        expect(
            laptop.diary.rows.all('messages').filter(({ caseId }) => imported.some(({ id }) => id === caseId)),
        ).toEqual([])

        for (const past of await recentImports(phone.diary, TODAY)) await takeBack(phone.diary, past)
        await syncAll(phone, laptop)
        expect([phone.edits, shownRows(laptop.diary)]).toEqual([[], before])
    })

    test('a date that another device gives meanwhile outlasts an import and an Undo', async () => {
        const { device, clock } = await openPractice(3)
        const [phone, laptop] = [await device(), await device()]
        const { past } = await importFile(
            phone.diary,
            myCases(ecourtsCase(70001), ecourtsCase(70002), ecourtsCase(70003)),
        )
        await syncAll(phone, laptop)
        await laptop.diary.perform(recordOutcome, { id: nextOf(laptop.diary, 70001).id, nextDate: '2027-04-13' })
        for (const number of [70002, 70003])
            await laptop.diary.perform(updateHearing, { id: nextOf(laptop.diary, number).id, date: '2027-04-14' })
        clock.now += 60_000
        await importFile(
            phone.diary,
            myCases(
                ecourtsCase(70001, { date_last_list: '2027-03-15', date_next_list: '2027-04-30' }),
                ecourtsCase(70003, { date_of_decision: '2027-03-15' }),
            ),
        )
        await takeBack(phone.diary, past)
        await syncAll(laptop, phone, laptop)
        expect(phone.edits).toEqual([])
        expect(datesOf(laptop.diary, 70001).slice(1)).toEqual(['03-15 done', '04-13 scheduled', '04-30 clash'])
        expect(datesOf(laptop.diary, 70002).slice(1)).toEqual(['04-14 scheduled'])
        expect(datesOf(laptop.diary, 70003).slice(1)).toEqual(['03-15 imported', '04-14 cancelled', '04-14 clash'])
    })
})
