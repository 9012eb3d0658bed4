import type { Member } from '@advocate-diary/domain/model'
import type { Ledger } from '../store/ledger'
import { revised } from '../store/revised'

/** Sets fields that the server decides. Gives the member, or undefined for an invitation that has gone. */
export async function reviseMember(
    ledger: Ledger,
    id: string,
    fields: Partial<Member>,
    now: number,
): Promise<Member | undefined> {
    const record = await ledger.db.selectFrom('members').selectAll().where('id', '=', id).executeTakeFirst()
    if (!record) return undefined
    const change = revised('members', record, fields, now)
    await ledger.store([change])
    return change.row as Member
}
