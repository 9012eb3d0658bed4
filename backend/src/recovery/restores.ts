import { randomUUID } from 'node:crypto'
import { sql } from 'kysely'
import type { Caller } from '../auth/findSession'
import type { Db } from '../db/tables'
import { type Ledger, withLedger, withLedgers } from '../store/ledger'
import { revised } from '../store/revised'

/** What a cursor says of the history that it came from. */
export type HistoryProof = Pick<Caller, 'firmId' | 'epoch' | 'run' | 'position' | 'mark'>

interface Feed extends Pick<Caller, 'epoch' | 'run'> {
    restoredAt: number
    startedAt: number
}

function shortId(): string {
    return randomUUID().slice(-12)
}

async function feedOf(db: Db, firmId: string): Promise<Feed | undefined> {
    const found = sql<Feed>`select i.epoch || f.epoch as epoch, i.run, f."restoredAt", f."startedAt"
        from feeds f, installation i where f."firmId" = ${firmId}`
    return (await found.execute(db)).rows[0]
}

export async function isInHistory(db: Db, { firmId, epoch, position, mark }: HistoryProof): Promise<boolean> {
    const found = sql`select 1 from commits c, feeds f, installation i
        where c."firmId" = ${firmId} and c.position = ${position} and c.mark = ${mark}
            and f."firmId" = c."firmId" and i.epoch || f.epoch = ${epoch}`
    return (await found.execute(db)).rows.length > 0
}

/** False if the epoch was known to be lost. */
async function recordLoss({ db, firmId }: Ledger, epoch: string): Promise<boolean> {
    const insert = db
        .insertInto('lostEpochs')
        .values({ firmId, epoch })
        .onConflict((conflict) => conflict.doNothing())
    return Boolean((await insert.executeTakeFirst()).numInsertedOrUpdatedRows)
}

/** Ends the firm's cursors, and hides each member's cases from colleagues until that member resumes sharing. */
async function closeAfterRestore(ledger: Ledger, epoch: string, restoredAt: number): Promise<void> {
    const { db, firmId } = ledger
    await recordLoss(ledger, epoch)
    await db.updateTable('feeds').set({ epoch: shortId(), restoredAt }).where('firmId', '=', firmId).execute()
    await db.deleteFrom('revisions').where('firmId', '=', firmId).where('seq', '<=', restoredAt).execute()
    // These keep their feed numbers, as a removed member sees the firm's rows up to their own.
    await db
        .updateTable('members')
        .set({ sharingPaused: 1 })
        .where((row) => row.and({ firmId, status: 'removed' }))
        .execute()
    const members = await db
        .selectFrom('members')
        .selectAll()
        .where('firmId', '=', firmId)
        .where('status', '=', 'active')
        .where('sharingPaused', '=', 0)
        .execute()
    // Dated as it was, so that a later removal which a device puts back is still the newer after a second restore.
    await ledger.store(
        members.map((each) => revised('members', each, { sharingPaused: true }, Date.parse(each.updatedAt))),
    )
}

/** Ends the tokens, codes and links that an older database revives: those of a firm's people, or else everyone's. */
async function endSignIns(db: Db, firmId?: string): Promise<void> {
    let tokens = db.deleteFrom('tokens')
    let codes = db.updateTable('signInCodes').set({ hash: null })
    let links = db.updateTable('planChoices').set({ linkExpiresAt: 0 })
    if (firmId) {
        const emails = db.selectFrom('members').select('email').where('firmId', '=', firmId)
        tokens = tokens.where('userId', 'in', db.selectFrom('users').select('id').where('email', 'in', emails))
        codes = codes.where('email', 'in', emails)
        links = links.where('firmId', '=', firmId)
    }
    for (const query of [tokens, codes, links]) await query.execute()
}

/** Treats a lost history as a restore of that firm, once. */
export async function noticeRestore(db: Db, lost: HistoryProof): Promise<void> {
    if (!(await feedOf(db, lost.firmId))) return
    await withLedger(db, lost.firmId, async (ledger) => {
        const feed = await feedOf(ledger.db, lost.firmId)
        if (!feed || !(await recordLoss(ledger, lost.epoch))) return
        // A folder is put back while the server is stopped, so all that it has stored since it started came afterwards.
        const restoredAt = lost.run === feed.run ? ledger.position : Math.max(feed.startedAt, feed.restoredAt)
        await closeAfterRestore(ledger, feed.epoch, restoredAt)
        // The caller's token too, as the device that was signed out may be the one that shows the loss.
        await endSignIns(ledger.db, lost.firmId)
    })
}

/** A user who changed firms in a lost history is back in the earlier one, which has therefore lost their leaving. */
export async function noticeLostLeaving(db: Db, lost: HistoryProof, { firmId, memberSeq }: Caller): Promise<void> {
    const feed = await feedOf(db, firmId)
    if (feed && memberSeq <= feed.startedAt) await noticeRestore(db, { ...lost, firmId })
}

/** Notes where each feed stands as a server starts. */
export function startRun(db: Db): Promise<void> {
    return db.transaction().execute(async (trx) => {
        await trx.updateTable('installation').set({ run: shortId() }).execute()
        await sql`update feeds set "startedAt" = position where "startedAt" <> position`.execute(trx)
    })
}

/** Makes a backup safe to serve: every firm is restored, and the tokens, codes and links that it would revive end. */
export function startEpoch(db: Db): Promise<void> {
    return withLedgers(db, async (lock, trx) => {
        const { epoch } = await trx.selectFrom('installation').select('epoch').executeTakeFirstOrThrow()
        for (const feed of await trx.selectFrom('feeds').selectAll().orderBy('firmId').execute()) {
            await closeAfterRestore(await lock(feed.firmId), epoch + feed.epoch, feed.position)
        }
        await trx.updateTable('installation').set({ epoch: randomUUID() }).execute()
        await endSignIns(trx)
    })
}
