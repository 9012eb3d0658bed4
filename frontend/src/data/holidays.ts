import type { Holiday } from '@advocate-diary/domain/wire'
import type { TextStore } from './host'
import { readJson } from './storage/stores'
import type { Api } from './sync/api'
import { Watched } from './watched'

/** The names of each date's holidays. */
export type HolidayNames = Readonly<Record<string, string | undefined>>

function namesByDate(holidays: readonly Holiday[]): HolidayNames {
    const names: Record<string, string> = {}
    for (const { date, name } of holidays) names[date] = names[date] ? `${names[date]}, ${name}` : name
    return names
}

/** The firm's public holidays by year: shown from the store, and fetched once after each start. */
export class Holidays {
    readonly years = new Watched<Record<string, HolidayNames | undefined>>({})
    private readonly asked = new Set<number>()
    private readonly store: TextStore
    private readonly api: Api
    private readonly country: string

    constructor(store: TextStore, api: Api, country: string) {
        this.store = store
        this.api = api
        this.country = country
    }

    /** Never rejects: a year that cannot be had stays unshaded until it is next asked for. */
    async load(year: number): Promise<void> {
        if (this.asked.has(year)) return
        this.asked.add(year)
        const key = `holidays/${year}`
        try {
            if (!this.years.get()[year]) this.years.patch({ [year]: await readJson<HolidayNames>(this.store, key) })
            const params = { country: this.country, year }
            const names = namesByDate(await this.api.call<Holiday[]>('GET', '/holidays', { params }))
            this.years.patch({ [year]: names })
            await this.store.set(key, JSON.stringify(names))
        } catch {
            this.asked.delete(year)
        }
    }

    /** This year and the next, so that a date given where there is no signal is still checked. */
    loadAhead(): void {
        const year = new Date().getFullYear()
        for (const each of [year, year + 1]) void this.load(each)
    }
}
