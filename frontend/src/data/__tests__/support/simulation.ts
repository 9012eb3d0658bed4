import { localDate } from '@advocate-diary/domain/dates/days'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import { v4 } from 'uuid'
import { expect } from 'vitest'
import { isUrgent, stuckEdits } from '../../edits/editQueue'
import { changeRow } from './practice'
import { simulatedEdits } from './simulatedActions'
import { TestDevice } from './testDevice'

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE
// Three users on five devices. The first owns the firm, and the last may be removed from it.
const USERS_OF_DEVICES = [0, 0, 1, 1, 2]

/** Users on devices with bad networks, wrong clocks, full stores and sudden restarts, driven by one stream of random numbers. */
export class Simulation {
    /** The key of each edit whose save the user saw succeed, until the user discards it. */
    saved = new Set()
    /** For each case, the notes that must stand: those with the latest stamp, ties going to the later arrival. */
    notes = new Map()
    /** For each key that the backend has applied, the request and its user. */
    applied = new Map()
    operations = 0
    marks = 0
    faults = []

    /** `servers` share one database; `clock.time` is theirs. */
    constructor(servers, clock, random) {
        Object.assign(this, { servers, server: servers[0], clock, random })
    }

    pick = (choices) => choices[this.random(Math.max(1, choices.length))]
    chance = (share) => this.random(1_000) < share * 1_000
    newId = () => v4({ random: Uint8Array.from({ length: 16 }, () => this.random(256)) })

    async open() {
        const tag = this.newId()
        const owner = await this.server.register(`owner-${tag}@example.com`)
        this.firm = owner.firm
        this.users = [owner]
        for (const name of ['second', 'third'])
            this.users.push(await this.server.addColleague(`${name}-${tag}@example.com`, owner.firm))
        await this.setPlan('active')
        await this.server.call(owner.token, 'POST', '/list-items', {
            id: this.newId(),
            kind: 'court',
            label: 'District Court',
        })
        this.devices = []
        for (const [index, user] of USERS_OF_DEVICES.entries()) {
            const device = new TestDevice(this.servers[index % this.servers.length], {
                now: () => this.clock.time,
                newId: this.newId,
            })
            device.user = this.users[user].user
            device.onReply = (request, reply) => this.witness(request, reply, device.user)
            this.devices.push(await device.signIn(device.user.email))
        }
    }

    witness(request, reply, user) {
        if (reply.statusCode >= 500) this.faults.push(`${request.method} ${request.url}: ${reply.statusCode}`)
        const key = request.headers['idempotency-key']
        if (!key || reply.statusCode >= 300 || this.applied.has(key)) return
        this.applied.set(key, { request, user })
        const body = JSON.parse(request.payload ?? '{}')
        const stamp = Math.min(Date.parse(body.updatedAt), this.clock.time)
        const id = request.url.split(/[/?]/)[3]
        if (request.url.startsWith('/api/cases/') && body.notes) {
            if (stamp >= (this.notes.get(id)?.stamp ?? 0)) this.notes.set(id, { stamp, text: body.notes })
            if (reply.json().notes !== this.notes.get(id).text) this.faults.push(`The wrong notes stand on ${id}`)
        }
        if (request.url.includes('/outcome') && body.nextDate) {
            const { hearing, nextHearing } = reply.json()
            const recordedNow = Date.parse(hearing.outcomeAt) === stamp
            if (recordedNow && (!nextHearing || nextHearing.state === 'cancelled'))
                this.faults.push(`The next date of ${id} was lost`)
        }
    }

    async setPlan(subscriptionState) {
        await changeRow(this.server, this.firm, 'firms', { id: this.firm.id }, { subscriptionState })
    }

    async step() {
        this.clock.time += this.pick([1, 1_000, MINUTE, MINUTE, 20 * MINUTE])
        const device = this.pick(this.devices)
        if (device.life.dead) await device.start()
        if (!device.diary) return this.signInAgain(device)
        const roll = this.random(1_000)
        if (roll < 600) await this.edit(device)
        else if (roll < 850) await this.syncBadly(device)
        else if (roll < 885) device.online = !device.online
        else if (roll < 905) await device.start()
        else if (roll < 925) device.store.writesLeft = this.random(8)
        else if (roll < 930)
            device.store.capacity = device.store.size + this.pick([0, 3_000, 30_000, Number.POSITIVE_INFINITY])
        else if (roll < 940) device.skew = this.pick([0, 0, -60 * MINUTE, 365 * DAY])
        else if (roll < 965) await this.attend(device)
        else if (roll < 990) await this.attempt(device, () => device.lastSaved?.undo())
        else await this.upheaval(device)
    }

    async upheaval(device) {
        const event = this.random(10)
        if (event < 2) await this.server.db.deleteFrom('tokens').where('userId', '=', device.user.id).execute()
        else if (event < 3) await this.setPlan('expired')
        else if (event < 7) await this.setPlan('active')
        else if (event < 9) this.clock.time += 3 * DAY
        else
            await changeRow(this.server, this.firm, 'members', { userId: this.users[2].user.id }, { status: 'removed' })
    }

    async signInAgain(device) {
        const { online } = device
        this.clock.time += DAY
        device.online = true
        device.store.capacity = Number.POSITIVE_INFINITY
        await device.start()
        await device.signIn(device.user.email)
        device.online = online
    }

    async syncBadly(device) {
        device.fault = () => this.pick(['lose request', 'lose reply', 'repeat', ...Array(12).fill(undefined)])
        await device.diary.sync()
        device.fault = () => undefined
        await device.session.resume()
    }

    async edit(device) {
        const { diary } = device
        const mark = () => `${device.user.id.slice(0, 8)} wrote ${++this.marks}`
        const edits = simulatedEdits({
            diary,
            pick: this.pick,
            chance: this.chance,
            today: localDate(this.clock.time),
            mark,
        })
        const names = OPERATIONS.map(({ name }) => name).filter((name) => name !== 'undo')
        expect(Object.keys(edits).sort()).toEqual(names.sort())
        const name = this.pick(Object.entries(edits).flatMap(([each, [weight]]) => Array(weight).fill(each)))
        const input = edits[name][1]()
        if (!input) return
        await this.attempt(device, async () => {
            const saved = await diary.perform(
                OPERATIONS.find((operation) => operation.name === name),
                input,
            )
            device.lastSaved = 'notes' in input ? undefined : saved
        })
    }

    /** A refusal on the device is a message to the user. Anything else is a fault. */
    async attempt(device, work) {
        const before = new Set(device.edits.map(({ id }) => id))
        try {
            await work()
        } catch (error) {
            if (!(error instanceof Refusal)) throw error
        }
        for (const { id } of device.edits) {
            if (before.has(id)) continue
            this.saved.add(id)
            this.operations++
        }
    }

    async attend(device) {
        const refused = this.pick(device.edits.filter(({ refusal }) => refusal))
        if (!refused) return
        if (this.chance(0.4)) {
            const urgent = device.edits.filter(isUrgent)
            await this.attempt(device, () => device.diary.retry(refused.id))
            // A retry queues an urgent edit again under a new key, which then answers for it.
            for (const { id, input } of urgent) {
                const queued = device.edits.filter((one) => isUrgent(one) && one.input.id === input.id)
                if (queued.length > 0 && !queued.some((one) => one.id === id)) this.saved.delete(id)
            }
            return
        }
        this.saved.delete(refused.id)
        await this.attempt(device, () => device.diary.discard(refused.id))
    }

    /** Mends every network and plan, and syncs until nothing moves. Then each device restarts without a network. */
    async rest() {
        await this.setPlan('active')
        for (let round = 0; round < 3; round++) {
            for (const device of this.devices) {
                device.online = true
                device.store.capacity = Number.POSITIVE_INFINITY
                await device.start()
                if (!device.diary) await this.signInAgain(device)
                await device.diary.sync()
                await device.session.resume()
            }
        }
        for (const device of this.devices) {
            device.online = false
            await device.start()
            await device.diary.catchUp()
        }
    }

    /** The edits that a user can find under "Needs attention". */
    get needingAttention() {
        return new Set(this.devices.flatMap((device) => stuckEdits(device.edits).map(({ id }) => id)))
    }
}
