import { expect, onTestFinished, test } from 'vitest'
import { startStandIn } from '../standIn'

async function holidaysApi() {
    const server = await startStandIn()
    onTestFinished(() => server.close())
    const { token } = await server.register('advocate@example.com')
    return (query) => server.call(token, 'GET', `/holidays?${query}`)
}

test('a country’s year comes in date order, with India’s added days and the estimates marked', async () => {
    const ask = await holidaysApi()
    const { body } = await ask('country=in&year=2027')
    expect(body[0]).toEqual({ date: '2027-01-26', name: 'Republic Day', countryCode: 'IN' })
    const days = body.map(({ date, name }) => `${date.slice(5)} ${name}`)
    expect(days).toEqual([...days].sort())
    expect(days).toEqual(
        expect.arrayContaining([
            '03-10 Eid al-Fitr (estimated)',
            '03-22 Holi',
            '04-14 Ambedkar Jayanti',
            '04-15 Ram Navami',
        ]),
    )
    expect((await ask('country=DE&year=2035')).body[0].name).toBe("New Year's Day")
})

test('what is not bundled is empty, and a malformed query names its field', async () => {
    const ask = await holidaysApi()
    expect((await ask('country=ZZ&year=2027')).body).toEqual([])
    expect((await ask('country=IN&year=1999')).body).toEqual([])
    const { status, body } = await ask('country=India')
    expect([status, Object.keys(body.fields)]).toEqual([422, ['country', 'year']])
})
