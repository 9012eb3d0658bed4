import type { Account } from '@advocate-diary/domain/wire'
import { Diary } from './diary'
import { type DiaryState, HeldDiary } from './heldDiary'
import type { Host } from './host'
import { openEarlier } from './recovery/earlierDiaries'
import { dropColleaguesRows, makeServerWhole } from './recovery/putBack'
import type { Api } from './sync/api'
import { type AccountLink, type Syncing, SyncLoop } from './sync/syncLoop'

export interface SessionLink extends AccountLink {
    /** Syncs the diary of the firm that the account has by now, if any. */
    syncPresent(): Promise<void>
}

/** A diary that the server has lost has no feed to follow. It waits for a firm that it can be put back into. */
function awaitingFirm(held: HeldDiary, api: Api, session: SessionLink, hasFirm: boolean): Syncing {
    const ask = async (): Promise<void> => {
        // The cursor tells a server whose folder was put back by hand that it has lost something.
        if (!hasFirm) await makeServerWhole(held, api).catch(() => undefined)
        await session.refresh()
        await session.syncPresent()
    }
    const run = (): Promise<void> =>
        ask().then(
            () => held.state.patch({ reachable: true }),
            () => held.state.patch({ reachable: false }),
        )
    return { run, poll: () => void run(), listen: () => undefined }
}

/** All that the device holds for one account: the diary of its firm, and any earlier ones. */
export class OpenDiaries {
    present: Diary | null = null
    private lost: Diary | null = null
    private all: HeldDiary[] = []

    /** Reads the current rows from the store, without the network. */
    static async open(host: Host, api: Api, account: Account, session: SessionLink): Promise<OpenDiaries> {
        const { user, firm, member } = account
        const diaries = new OpenDiaries()
        const held = firm && new HeldDiary(host, { userId: user.id, firmId: firm.id })
        const [, earlier] = await Promise.all([
            held?.readCurrent({ todayOnly: true }),
            openEarlier(host, user, held?.owner),
        ])
        for (const each of earlier) {
            await dropColleaguesRows(each)
            const { recovery, owner, copy } = each
            const forgotten = !firm || owner.userId !== user.id || recovery.progress !== undefined
            if (!forgotten) continue
            const progress = recovery.progress ?? { sent: 0 }
            await each.holding('cache', () =>
                recovery.noteProgress({ ...progress, stoppedBy: firm ? 'unsent' : 'no_firm' }),
            )
            const was = { firm: copy.tables.get('firms', owner.firmId), member: copy.ownMember }
            if (!was.firm || !was.member || !each.state.get().usable) continue
            const syncing = awaitingFirm(each, api, session, firm !== null)
            diaries.lost ??= new Diary(each, api, { firm: was.firm, member: was.member, lost: true }, syncing)
        }
        diaries.all = held ? [held, ...earlier] : earlier
        if (held && firm && member) {
            held.earlier = earlier
            held.publish()
            diaries.present = new Diary(held, api, { firm, member }, new SyncLoop(held, api, session))
        }
        return diaries
    }

    /** A lost diary serves until the present one has taken its place, or is one in which the user can work. */
    get shown(): Diary | null {
        const { present, lost } = this
        if (!lost || !present?.state.get().usable) return lost ?? present
        return present.readOnly === 'removed' && present.state.get().serverLacks ? lost : present
    }

    get states(): DiaryState[] {
        return this.all.flatMap(({ open, state }) => (open ? state.get() : []))
    }

    close(): void {
        for (const held of this.all) held.open = false
        this.present?.syncing.listen(false)
    }
}
