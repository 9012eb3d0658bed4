import type { AnyRow, Case, Entity, Hearing, ListItem, ListKind, Rows } from '@advocate-diary/domain/model'
import type { Reader, Reads, Stamps } from '@advocate-diary/domain/operations/operation'
import { perEntity } from '../db/columns'
import { batchesOf } from '../db/tables'
import { oneOf, type Scope } from './scope'

type Keys = readonly (string | null | undefined)[] | undefined

/** The rows that one write reads, fetched beforehand because operations are pure and synchronous. */
export class LoadedRows implements Reader {
    private readonly rows = perEntity(() => new Map<string, { row: AnyRow; stamps: string }>())
    private readonly hearings = new Map<string, Hearing[]>()

    get<E extends Entity>(entity: E, id: string): Rows[E] | undefined {
        return this.rows[entity].get(id)?.row as Rows[E] | undefined
    }

    all<E extends Entity>(entity: E): Rows[E][] {
        return Array.from(this.rows[entity].values(), ({ row }) => row as Rows[E])
    }

    hearingsOf(caseId: string): Hearing[] {
        return this.hearings.get(caseId) ?? []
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
                if (entity === 'hearings') this.file(row as Hearing)
            }
        }
    }

    private file(hearing: Hearing): void {
        const ofCase = this.hearingsOf(hearing.caseId)
        ofCase.push(hearing)
        this.hearings.set(hearing.caseId, ofCase)
    }
}

export async function loadReads(scope: Scope, reads: Reads): Promise<LoadedRows> {
    const rows = new LoadedRows()
    for (const entity of ['hearings', 'feePayments', 'clients', 'members'] as const) {
        await rows.load(scope, entity, 'id', reads[entity])
    }
    const parents = [...rows.all('hearings'), ...rows.all('feePayments')].map(({ caseId }) => caseId)
    await rows.load(scope, 'cases', 'id', [...(reads.cases ?? []), ...parents])
    await rows.load(scope, 'cases', 'clientId', reads.casesOfClients)
    const caseIds = rows.all('cases').map(({ id }) => id)
    await rows.load(scope, 'hearings', 'caseId', caseIds)
    await rows.load(scope, 'feeAgreements', 'id', caseIds)

    await rows.load(scope, 'listItems', 'id', [...(reads.listItems ?? []), ...(reads.listsOf ?? [])])
    const kinds = (reads.listsOf ?? []).map((id) => rows.get('listItems', id ?? '')?.kind)
    await rows.load(scope, 'listItems', 'kind', [...(reads.lists ?? []), ...kinds])
    if (reads.settings) await rows.load(scope, 'settings', 'id', [scope.viewer.userId])
    return rows
}
