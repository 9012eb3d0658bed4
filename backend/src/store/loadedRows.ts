import type { AnyRow, Case, Entity, Hearing, ListItem, ListKind, Rows } from '@advocate-diary/domain/model'
import type { Reader, Reads, Stamps } from '@advocate-diary/domain/operations/operation'
import type { SettledRow } from '@advocate-diary/domain/operations/settle'
import {
    CASE_PARTS,
    type CasePart,
    ENTITIES,
    isCasePart,
    perEntity,
    RECORDS,
} from '@advocate-diary/domain/records/table'
import { batchesOf } from '../db/tables'
import { oneOf, type Scope } from './scope'

type Keys = readonly (string | null | undefined)[] | undefined

/** The rows that one write reads, fetched beforehand because operations are pure and synchronous. */
export class LoadedRows implements Reader {
    private readonly rows = perEntity(() => new Map<string, { row: AnyRow; stamps: string }>())
    private readonly parts = new Map<string, AnyRow[]>()

    get<E extends Entity>(entity: E, id: string): Rows[E] | undefined {
        return this.rows[entity].get(id)?.row as Rows[E] | undefined
    }

    all<E extends Entity>(entity: E): Rows[E][] {
        return Array.from(this.rows[entity].values(), ({ row }) => row as Rows[E])
    }

    partsOf<E extends CasePart>(entity: E, caseId: string): Rows[E][] {
        return (this.parts.get(`${entity}/${caseId}`) ?? []) as Rows[E][]
    }

    hearingsOf(caseId: string): Hearing[] {
        return this.partsOf('hearings', caseId)
    }

    listOf(kind: ListKind): ListItem[] {
        return this.all('listItems').filter((item) => item.kind === kind)
    }

    casesOfClient(clientId: string): Case[] {
        return this.all('cases').filter((matter) => matter.clientId === clientId)
    }

    stampsOf(entity: Entity, id: string): Stamps | undefined {
        const found = this.rows[entity].get(id)
        return found && JSON.parse(found.stamps)
    }

    /** Adds the visible rows whose column holds one of the keys. */
    async load(scope: Scope, entity: Entity, column: string, keys: Keys): Promise<void> {
        for (const batch of batchesOf([...new Set(keys?.flatMap((key) => key ?? []))])) {
            for (const found of await scope.select(entity, { where: [oneOf(column, batch)], stamps: true })) {
                if (this.rows[entity].has(found.id)) continue
                const { stamps, ...row } = found as AnyRow & { stamps: string }
                this.rows[entity].set(row.id, { row, stamps })
                if (isCasePart(entity)) this.file(entity, row as Rows[CasePart])
            }
        }
    }

    /** Takes in a row that has been stored since. */
    put({ entity, row, stamps }: SettledRow): void {
        const known = this.rows[entity].get(row.id)?.row
        this.rows[entity].set(row.id, { row: known ? Object.assign(known, row) : row, stamps: JSON.stringify(stamps) })
        if (!known && isCasePart(entity)) this.file(entity, row as Rows[CasePart])
    }

    private file(entity: CasePart, row: Rows[CasePart]): void {
        const ofCase = this.partsOf(entity, row.caseId)
        ofCase.push(row)
        this.parts.set(`${entity}/${row.caseId}`, ofCase)
    }
}

export async function loadReads(scope: Scope, reads: Reads): Promise<LoadedRows> {
    const rows = new LoadedRows()
    const byId = {
        ...reads,
        cases: [],
        listItems: [...(reads.listItems ?? []), ...(reads.listsOf ?? [])],
        settings: reads.settings ? [scope.viewer.userId] : [],
    }
    for (const entity of ENTITIES) await rows.load(scope, entity, 'id', byId[entity])
    const parents = CASE_PARTS.flatMap((part) => rows.all(part).map(({ caseId }) => caseId))
    await rows.load(scope, 'cases', 'id', [...(reads.cases ?? []), ...parents])
    await rows.load(scope, 'cases', 'clientId', reads.casesOfClients)
    const caseIds = rows.all('cases').map(({ id }) => id)
    for (const part of CASE_PARTS) if (RECORDS[part].readWithCase) await rows.load(scope, part, 'caseId', caseIds)
    const attending = rows.all('hearings').map(({ attendingId }) => attendingId)
    await rows.load(scope, 'members', 'userId', [...(reads.users ?? []), ...attending])

    const kinds = (reads.listsOf ?? []).map((id) => rows.get('listItems', id ?? '')?.kind)
    await rows.load(scope, 'listItems', 'kind', [...(reads.lists ?? []), ...kinds])
    return rows
}
