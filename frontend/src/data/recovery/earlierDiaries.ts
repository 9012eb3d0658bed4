import { Refusal } from '@advocate-diary/domain/refusal'
import type { User } from '@advocate-diary/domain/wire'
import type { Edit } from '../edits/editQueue'
import { HeldDiary, type Owner } from '../heldDiary'
import type { Host } from '../host'
import { ADDRESS, DIARIES, storagePrefix, WAITING } from '../storage/keys'
import type { Api } from '../sync/api'
import { lacksRight, makeServerWhole } from './putBack'

// A server that has lost its data gives a person a new id, so a device knows whose a diary is by the e-mail address.

export function noteAddress({ store }: Host, { id, email }: User): Promise<void> {
    return store.set(storagePrefix(id) + ADDRESS, email)
}

/** A store of format 1 has the address only in the user's own row among the members. */
async function addressOf(host: Host, userId: string, firmIds: Iterable<string>): Promise<string | undefined> {
    let address = await host.store.get(storagePrefix(userId) + ADDRESS)
    for (const firmId of firmIds) {
        if (address) break
        const held = new HeldDiary(host, { userId, firmId })
        await held.readCurrent()
        address = held.copy.ownMember?.email
    }
    return address
}

/** Each id that this person has had on the device, with the firms of which it holds a diary. */
async function idsOf(host: Host, user: User): Promise<Map<string, Set<string>>> {
    const found = new Map<string, Set<string>>()
    for (const key of await host.store.keys(DIARIES)) {
        const [, userId = '', firmId = '', rest] = key.split('/')
        const firmIds = found.get(userId) ?? new Set()
        found.set(userId, rest ? firmIds.add(firmId) : firmIds)
    }
    for (const [userId, firmIds] of found) {
        if (userId !== user.id && (await addressOf(host, userId, firmIds)) !== user.email) found.delete(userId)
    }
    return found
}

/** The person's diaries on this device other than the present one, the latest first. */
export async function openEarlier(host: Host, user: User, present: Owner | undefined): Promise<HeldDiary[]> {
    const owners = [...(await idsOf(host, user))].flatMap(([userId, firmIds]) =>
        [...firmIds].map((firmId) => ({ userId, firmId })),
    )
    const earlier = owners
        .filter(({ userId, firmId }) => userId !== present?.userId || firmId !== present.firmId)
        .map((owner) => new HeldDiary(host, owner))
    for (const held of earlier) await held.readWhole()
    return earlier.sort((a, b) => b.clock.heard - a.clock.heard)
}

/** Clears all that the device holds for this address. The address itself goes last, in case this is cut short. */
export async function forgetDiaries(host: Host, user: User): Promise<void> {
    for (const userId of (await idsOf(host, user)).keys()) {
        const address = storagePrefix(userId) + ADDRESS
        const keys = await host.store.keys(storagePrefix(userId))
        await host.store.remove([...keys.filter((key) => key !== address), address])
    }
}

/** The earlier diaries whose rows the server now has. One that it cannot take waits, and holds up no diary in use. */
export async function readyToPassOn(held: HeldDiary, api: Api): Promise<HeldDiary[]> {
    const ready: HeldDiary[] = []
    for (const earlier of held.earlier) {
        // Another tab may have passed it on.
        if ((await earlier.store.keys('')).length === 0) {
            letGo(earlier, held)
            continue
        }
        try {
            await makeServerWhole(earlier, api)
            ready.push(earlier)
        } catch (error) {
            // Loading the present diary without the earlier one's rows would put empty days on the screen.
            const canWait = error instanceof Refusal && error.status >= 500 && held.state.get().usable
            if (!lacksRight(error) && !canWait) throw error
        }
    }
    return ready
}

function letGo(earlier: HeldDiary, held: HeldDiary): void {
    earlier.open = false
    held.earlier = held.earlier.filter((each) => each !== earlier)
}

/** An edit for the next firm, with which it shares nothing. One refused only because the user had left goes again. */
function carried({ refusal, ...edit }: Edit, from: HeldDiary, to: HeldDiary): Edit {
    const input = JSON.parse(JSON.stringify(edit.input), (name, value) => (name === 'visibility' ? 'private' : value))
    input.shareCaseIds &&= []
    if (input.id && input.id === from.copy.ownMember?.id) input.id = to.copy.ownMember?.id
    return { ...edit, input, refusal: refusal?.code === 'removed' ? undefined : refusal }
}

/** Moves an earlier diary's waiting edits into the present one, and clears the rest of it. */
export async function passOn(earlier: HeldDiary, held: HeldDiary): Promise<void> {
    await held.holding('cache', () => held.recovery.takeOver(earlier.recovery))
    await held.holding('queue', async () => {
        await earlier.queue.load()
        // Its rows go first, so that a full store has room for the edits.
        await earlier.store.remove((await earlier.store.keys('')).filter((key) => !key.startsWith(WAITING)))
        for (const edit of earlier.queue.edits) await held.queue.put(carried(edit, earlier, held))
        await earlier.queue.remove(earlier.queue.edits.map(({ id }) => id))
        letGo(earlier, held)
    })
}
