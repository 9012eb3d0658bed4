import { isRecorded } from '@advocate-diary/domain/caseRules'
import type { AnyRow, Entity, Hearing } from '@advocate-diary/domain/model'
import type { Actor } from '@advocate-diary/domain/operations/operation'
import { parseOrRefuse, shapes } from '@advocate-diary/domain/operations/shapes'
import { DEFAULTS, ENTITIES, perEntity } from '@advocate-diary/domain/records/table'
import { batchesOf, type Revision } from '../db/tables'
import type { Ledger } from '../store/ledger'
import type { LoadedRows } from '../store/loadedRows'

/** A row as a device holds it, without what the server decides: its firm, owner, number and derived fields. */
export interface Copy {
    /** Its place in the request. */
    index: number
    entity: Entity
    id: string
    /** Its `updatedAt`, which rose with each change that the lost feed made to it. */
    version: number
    /** Its number in the feed that it came from. */
    seq?: unknown
    fields: Record<string, unknown>
    /** The server lost the row and has made it afresh with defaults, so the stored row's date says nothing. */
    remade: boolean
}

const SHAPES = perEntity((entity) =>
    shapes.fieldsOf(entity, ['typed', 'managed', 'lasting']).extend({ id: shapes.id, updatedAt: shapes.instant }),
)

/** Refuses a row that breaks its kind's rules. */
export function readCopy(index: number, entity: Entity, row: Record<string, unknown>, { userId, firmId }: Actor): Copy {
    const { id, updatedAt, ...fields } = parseOrRefuse(SHAPES[entity], { ...DEFAULTS[entity], ...row })
    // Settings go by their user's id, which is a new one on a server that has lost its users.
    const remade = entity === 'settings' && (id !== userId || row.firmId !== firmId)
    return { index, entity, id: remade ? userId : id, version: Date.parse(updatedAt), seq: row.seq, fields, remade }
}

/** An outcome or a cancellation is of one day, so a hearing does not take it from one history and its date from the other. */
function keepDateWithState(edited: Set<string>, stored: Hearing, lost: Hearing): void {
    // Nor does a lost undo or join hide what has been recorded or noted since.
    if (edited.has('state') || (lost.hidden && edited.has('outcome'))) {
        for (const name of ['state', 'hidden', 'joinedToId', 'cancelledWithCase']) edited.add(name)
    }
    for (const name of ['date', 'movedFrom']) {
        if (edited.has('state')) edited.add(name)
        else if (isRecorded(lost) && !isRecorded(stored)) edited.delete(name)
    }
}

/** What has happened to some rows since the firm's last restore. */
export class Revisions {
    private readonly ofRow = new Map<string, Revision[]>()

    static async load({ db, firmId }: Ledger, rows: LoadedRows): Promise<Revisions> {
        const ids = ENTITIES.flatMap((entity) => rows.all(entity).map(({ id }) => id))
        const revisions = new Revisions()
        for (const batch of batchesOf([...new Set(ids)])) {
            const query = db.selectFrom('revisions').selectAll().where('firmId', '=', firmId).where('id', 'in', batch)
            for (const revision of await query.orderBy('seq').execute()) {
                const known = revisions.of(revision)
                known.push(revision)
                revisions.ofRow.set(`${revision.entity}/${revision.id}`, known)
            }
        }
        return revisions
    }

    /** The version of the newest copy that a device has put back over the stored row, or 0. */
    lastPutBack(copy: Copy): number {
        const putBack = this.of(copy).filter(({ fields }) => fields === null)
        return Math.max(0, ...putBack.map(({ version }) => Date.parse(version)))
    }

    /** The stored row's version, but for the edits made since the restore. */
    restoredVersion(copy: Copy, stored: AnyRow): number {
        return Math.max(Date.parse(this.of(copy)[0]?.version ?? stored.updatedAt), this.lastPutBack(copy))
    }

    /** Whether the copy came from this very history, as when a device synced before a restore was noticed. */
    gave(copy: Copy, stored: AnyRow): boolean {
        const revisions = this.of(copy)
        const at = revisions.findIndex(({ seq }) => seq === copy.seq)
        return at >= 0 && copy.version === Date.parse(revisions[at + 1]?.replaced ?? stored.updatedAt)
    }

    edited(row: Pick<Copy, 'entity' | 'id'>): Set<string> {
        return new Set(this.of(row).flatMap(({ fields }) => fields?.split(',') ?? []))
    }

    /** The copy without the fields that have been edited since the restore, as those edits stand. */
    withoutEdited(copy: Copy, stored: AnyRow): Copy {
        const edited = this.edited(copy)
        if (copy.entity === 'hearings') keepDateWithState(edited, stored as Hearing, copy.fields as unknown as Hearing)
        return {
            ...copy,
            fields: Object.fromEntries(Object.entries(copy.fields).filter(([name]) => !edited.has(name))),
        }
    }

    private of({ entity, id }: Pick<Copy, 'entity' | 'id'>): Revision[] {
        return this.ofRow.get(`${entity}/${id}`) ?? []
    }
}
