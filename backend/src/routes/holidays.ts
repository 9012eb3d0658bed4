import type { Holiday } from '@advocate-diary/domain/wire'
import { z } from 'zod'
import bundled from '../holidays/holidays.json'
import { defineRoute } from '../http/route'

const DATES_BY_NAME: Record<string, Record<string, string[]> | undefined> = bundled
const COUNTRY = 'Give a two-letter country code, such as IN.'
const YEAR = 'Give a four-digit year.'

export const holidaysRoute = defineRoute({
    method: 'GET',
    path: '/holidays',
    summary: 'A country’s public holidays in one year, by date; empty where none are bundled',
    access: 'user',
    input: z.object({
        country: z.string(COUNTRY).regex(/^[A-Za-z]{2}$/, COUNTRY),
        year: z.string(YEAR).regex(/^\d{4}$/, YEAR),
    }),
    async handle({ country, year }): Promise<Holiday[]> {
        const countryCode = country.toUpperCase()
        return Object.entries(DATES_BY_NAME[countryCode] ?? {})
            .flatMap(([name, dates]) => dates.map((date) => ({ date, name, countryCode })))
            .filter(({ date }) => date.startsWith(year))
            .sort((a, b) => a.date.localeCompare(b.date))
    },
})
