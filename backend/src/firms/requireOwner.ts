import { Refusal } from '@advocate-diary/domain/refusal'
import type { Scope } from '../store/scope'

export async function requireOwner(scope: Scope): Promise<void> {
    const { viewer } = scope
    const firm = await scope.get('firms', viewer.firmId)
    if (firm?.ownerId !== viewer.userId || viewer.status !== 'active')
        throw new Refusal(403, 'owner_only', 'Only the firm’s owner can do this.')
}
