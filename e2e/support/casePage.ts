import { randomUUID } from 'node:crypto'
import { button, NOW } from './courtDay'
import { openDiary } from './diary'

const named = (role) => (page, name) => page.getByRole(role, { name, exact: true })
export const box = named('textbox')
export const picker = named('combobox')
export const radio = named('radio')
export const text = (page, words) => page.getByText(words).filter({ visible: true }).first()
export const caseRows = (page) => page.getByRole('button', { name: /^O\.S\. \d+\/2026, / })
export const answer = (page, name) => button(page.getByRole('dialog').last(), name).click()

export async function addCase(api, courtId, fields = {}) {
    return api.add('/cases', { caseNumber: 'O.S. 1/2026', title: 'Rao v. Mehta', courtId, ...fields })
}

/** A diary with one court and one case listed on 24 March, opened at `path`, where `:id` is that case. */
export async function openCase(path, { more, ...options } = {}) {
    const diary = await openDiary({
        now: NOW,
        ...options,
        path: ({ matter }) => path.replace(':id', matter.id),
        seed: async (api, setting) => {
            const court = await api.add('/list-items', { kind: 'court', label: 'District Court' })
            const matter = await addCase(api, court.id, { nextHearing: { id: randomUUID(), date: '2027-03-24' } })
            return { court, matter, ...(await more?.(api, { court, matter, ...setting })) }
        },
    })
    const { api, seeded } = diary
    return {
        ...diary,
        ...seeded,
        stored: () => api.get(`/cases/${seeded.matter.id}`),
        hearings: async (id = seeded.matter.id) =>
            (await api.get(`/hearings?caseId=${id}`)).items.map(({ date, state }) => `${date} ${state}`).sort(),
        caseNumbered: async (number) => (await api.get('/cases')).items.find((one) => one.caseNumber === number),
    }
}

/** Gives the fields of each edit that the page sends from now on. */
export function recordPatches(page) {
    const edits = []
    page.on(
        'request',
        (request) => request.url().includes('/sync/edits') && edits.push(...request.postDataJSON().edits),
    )
    return () => edits.map(({ input: { id: _id, updatedAt: _at, seen: _seen, ifDeleted: _if, ...fields } }) => fields)
}
