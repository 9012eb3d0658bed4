import type { Entity } from '@advocate-diary/domain/model'
import type { Change, Removal } from '@advocate-diary/domain/wire'
import type { TextStore } from '../host'
import type { LocalCopy } from '../rows/localCopy'
import { readJson } from '../storage/stores'

/** Rows are still to be put back, cannot be without a firm, a plan or a membership, or were refused one by one. */
export type ServerLacks = 'unsent' | 'no_firm' | 'expired' | 'removed' | 'refused'

/** How far a copy has been put back. */
export interface PutBackProgress {
    /** How many of its changes the server has answered. */
    sent: number
    /** How many it had by then. A copy that has since lost some history starts over, or it would skip others. */
    total?: number
    /** A cursor from after the last of them. While the server honours it, it has them. */
    receipt?: string
    /** Why the rest have not gone. Undefined once all have. */
    stoppedBy?: ServerLacks
}

interface Notes {
    /** The user's purged cases and the withdrawn invitations, which a restore would bring back. */
    removals: Removal[]
    /** The `rowKey` of each row that the server lacks and would not take. */
    refused: string[]
    /** It counts only while the copy is at `cursor`. */
    progress?: PutBackProgress & { cursor: string | undefined }
}

const KEY = 'recovery'

/** What a device must remember, beside its rows, to be a backup. Notes that a full store refuses stay in memory. */
export class RecoveryNotes {
    private notes: Notes = { removals: [], refused: [] }
    private unstored = false
    private readonly store: TextStore
    private readonly copy: LocalCopy
    private readonly cursor: () => string | undefined

    constructor(store: TextStore, copy: LocalCopy, cursor: () => string | undefined) {
        this.store = store
        this.copy = copy
        this.cursor = cursor
    }

    get removals(): readonly Removal[] {
        return this.notes.removals
    }

    get refused(): readonly string[] {
        return this.notes.refused
    }

    get progress(): PutBackProgress | undefined {
        const { progress } = this.notes
        return progress?.cursor === this.cursor() ? progress : undefined
    }

    get serverLacks(): ServerLacks | null {
        // Another device may have put a refused row back since.
        const onlyHere = (key: string): boolean =>
            this.copy.backendRow(...(key.split('/') as [Entity, string]))?.seq === 0
        return this.progress?.stoppedBy ?? (this.refused.some(onlyHere) ? 'refused' : null)
    }

    async load(): Promise<void> {
        if (this.unstored) return this.keep({})
        this.notes = (await readJson<Notes>(this.store, KEY)) ?? this.notes
    }

    noteProgress(progress: PutBackProgress, refused = this.notes.refused): Promise<void> {
        return this.keep({ progress: { ...progress, cursor: this.cursor() }, refused })
    }

    /** Call this before the copy takes the changes, while it can tell the user's case from a colleague's. */
    async noteRemovals(changes: readonly Change[]): Promise<void> {
        const { copy } = this
        const isOwn = ({ entity, id }: Removal): boolean =>
            entity === 'members' || (entity === 'cases' && copy.backendRow(entity, id)?.ownerId === copy.owner.userId)
        const removals = changes.filter((change): change is Removal => !('row' in change) && isOwn(change))
        if (removals.length > 0) await this.keep({ removals: [...this.removals, ...removals] })
    }

    takeOver({ removals, refused }: RecoveryNotes): Promise<void> {
        return this.keep({ removals: [...this.removals, ...removals], refused: [...this.refused, ...refused] })
    }

    private async keep(changed: Partial<Notes>): Promise<void> {
        this.notes = { ...this.notes, ...changed }
        this.unstored = await this.store.set(KEY, JSON.stringify(this.notes)).then(
            () => false,
            () => true,
        )
    }
}
