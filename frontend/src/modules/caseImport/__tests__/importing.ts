import { randomUUID } from 'node:crypto'
import { finish, layoutIn } from '@advocate-diary/domain/caseImport/__tests__/files'
import { previewCases } from '@advocate-diary/domain/caseImport/preview'
import { DEFAULT_SETTINGS } from '@advocate-diary/domain/model'
import { settle } from '@advocate-diary/domain/operations/settle'
import { parseOrRefuse, shapes } from '@advocate-diary/domain/operations/shapes'
import { Tables } from '@/src/data/rows/tables'
import { saveImport, targetOf } from '../imports'

const TODAY = '2027-03-10'
const inputs = new Map()

/** A diary without a backend or a queue, for tests that need hundreds. */
export function bareDiary() {
    const [rows, values] = [new Tables(), new Map()]
    const actor = { userId: randomUUID(), firmId: randomUUID() }
    let clock = Date.parse(TODAY)
    return {
        rows,
        userId: actor.userId,
        firm: { id: actor.firmId, countryCode: 'IN', timeZone: 'Asia/Kolkata' },
        settings: DEFAULT_SETTINGS,
        newId: randomUUID,
        store: {
            get: async (key) => values.get(key),
            set: async (key, value) => void values.set(key, value),
            remove: async (keys) => keys.forEach((key) => void values.delete(key)),
        },
        async perform(operation, typed) {
            const now = new Date(++clock).toISOString()
            if (!inputs.has(operation)) inputs.set(operation, operation.input(shapes))
            const input = parseOrRefuse(inputs.get(operation), { ...typed, updatedAt: now })
            for (const { entity, row } of settle(operation, input, rows, { ...actor, now }).rows)
                rows.put(entity, row.id, row)
        },
    }
}

export async function importFile(diary, file, { today = TODAY, ...answers } = {}) {
    const preview = finish(previewCases(await layoutIn(file), targetOf(diary, today), answers))
    const past = await saveImport(diary, preview.entries, { name: 'cases', today })
    return { ...preview, past, standings: preview.cases.map(({ standing }) => standing) }
}

export const liveCases = ({ rows }) => rows.all('cases').filter(({ deletedAt }) => !deletedAt)

export const caseNumbered = (diary, number) =>
    liveCases(diary).find(({ caseNumber }) => caseNumber.includes(` ${number}/`))

/** A case's hearings and open clashes, as `03-15 scheduled`. */
export function datesOf(diary, number) {
    const { id } = caseNumbered(diary, number)
    const hearings = diary.rows.hearingsOf(id).filter(({ hidden }) => !hidden)
    const clashes = diary.rows.partsOf('clashes', id).filter(({ status }) => status === 'open')
    return [
        ...hearings.map(({ date, state, imported }) => `${date.slice(5)} ${imported ? 'imported' : state}`),
        ...clashes.map(({ date }) => `${date?.slice(5)} clash`),
    ].sort()
}

/** All that the user can see of the diary. */
export function shownRows(diary) {
    const live = new Set(liveCases(diary).map(({ id }) => id))
    const isShown = (row) =>
        !(row.deletedAt || row.hidden || row.undone || row.status === 'withdrawn') &&
        (!row.caseId || live.has(row.caseId))
    return ['cases', 'hearings', 'clashes', 'clients', 'listItems']
        .flatMap((entity) => diary.rows.all(entity).filter(isShown))
        .map(({ seq: _seq, updatedAt: _at, outcomeAt: _outcomeAt, activeUntil: _until, ...row }) => row)
        .sort((a, b) => (a.id < b.id ? -1 : 1))
}
