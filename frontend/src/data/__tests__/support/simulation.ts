import { localDate } from '@advocate-diary/domain/dates/days'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import { v4 } from 'uuid'
import { stuckEdits } from '../../edits/editQueue'
import { DateAccounts } from './dates'
import { Losses } from './losses'
import { changeRow } from './practice'
import { simulatedEdits } from './simulatedActions'
import { findFirm, resumeSharing, signInAgain } from './simulatedPeople'
import { TestDevice } from './testDevice'
import { DISASTERS, EVERYDAY } from './upheavals'

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE
// Three users on five devices. The first owns the firm, and the last may leave it or be removed.
const USERS_OF_DEVICES = [0, 0, 1, 1, 2]

/** Users on devices with bad networks, wrong clocks, full stores and sudden restarts, driven by one stream of random numbers. */
export class Simulation {
    /** The device of each edit whose save the user saw succeed, by its key, until it is discarded or lost with that device. */
    saved = new Map()
    /** For each key that the backend has applied, the edit, its user, and how many histories had been lost by then. */
    applied = new Map()
    losses = new Losses()
    dates = new DateAccounts()
    purgedIds = new Set()
    backups = []
    operations = 0
    marks = 0
    faults = []

    /** `servers` share one database; `clock.time` is theirs. `spareBackups` are databases that may be written over. */
    constructor(servers, clock, random, spareBackups) {
        Object.assign(this, { servers, server: servers[0], clock, random, spareBackups })
        this.upheavals = this.chance(0.7) ? [...EVERYDAY, ...DISASTERS] : EVERYDAY
    }

    pick = (choices) => choices[this.random(Math.max(1, choices.length))]
    pickWeighted = (choices) => this.pick(choices.flatMap(([weight, choice]) => Array(weight).fill(choice)))
    chance = (share) => this.random(1_000) < share * 1_000
    newId = () => v4({ random: Uint8Array.from({ length: 16 }, () => this.random(256)) })

    async open() {
        const { server } = this
        this.emails = ['owner', 'second', 'third'].map((name) => `${name}@example.com`)
        const owner = await server.register(this.emails[0])
        for (const email of this.emails.slice(1)) await server.addColleague(email, owner.firm)
        await this.setPlan('active')
        await server.call(owner.token, 'POST', '/list-items', {
            id: this.newId(),
            kind: 'court',
            label: 'District Court',
        })
        this.devices = []
        for (const index of USERS_OF_DEVICES.keys()) await this.addDevice(index)
    }

    async addDevice(index) {
        const options = { now: () => this.clock.time, newId: this.newId }
        const device = new TestDevice(this.servers[index % this.servers.length], options)
        device.email = this.emails[USERS_OF_DEVICES[index]]
        device.onReply = (request, reply) => this.witness(request, reply, device)
        this.devices[index] = device
        await signInAgain(this, device)
    }

    /** A phone is lost with all that it held, and its user signs in on a new one. */
    async replaceDevice(device) {
        this.losses.held.delete(device)
        for (const [id, holder] of this.saved) if (holder === device) this.saved.delete(id)
        await this.addDevice(this.devices.indexOf(device))
    }

    async historyLost() {
        this.losses.count++
        this.dates.historyLost()
        // An edit that the backup has is only repeated if it is sent again, and gives nothing anew.
        for (const { key } of await this.server.db.selectFrom('idempotencyKeys').select('key').execute()) {
            if (this.applied.has(key)) this.applied.get(key).repeatsIn = this.losses.count
        }
    }

    async witness(request, reply, device) {
        const { losses, faults } = this
        const path = request.url.split('?')[0]
        if (reply.statusCode >= 500) faults.push(`${request.method} ${path}: ${reply.statusCode}`)
        if (reply.statusCode === 410) return this.noteNoticed()
        if (reply.statusCode !== 200) return
        if (path === '/api/auth/verify') {
            device.user = reply.json().user
            losses.addresses.set(device.user.id, device.email)
        }
        if (path === '/api/sync' && losses.sharedSince.size > 0)
            faults.push(...losses.leaksIn(reply.json(), device.email))
        if (path !== '/api/sync/edits') return
        const { edits } = JSON.parse(request.payload)
        for (const [at, { status }] of reply.json().answers.entries()) {
            const edit = edits[at]
            if (status >= 500) faults.push(`${edit.name}: ${status}`)
            if (status !== 200 || this.applied.get(edit.id)?.losses === losses.count) continue
            if (this.applied.get(edit.id)?.repeatsIn === losses.count) continue
            this.applied.set(edit.id, { edit, user: device.user, losses: losses.count })
            this.dates.applied(edit)
            const text = JSON.stringify(edit.input)
            if (/"firm"|shareCaseIds/.test(text)) losses.allowSharing(device.email, text.split('"'))
        }
    }

    /** A device's cursor may have shown the server that its folder was put back. */
    async noteNoticed() {
        const members = this.server.db.selectFrom('members').select('email').where('status', '=', 'active')
        const paused = (await members.where('sharingPaused', '=', 1).execute()).map(({ email }) => email)
        this.losses.pauseSharing(paused.filter((email) => !this.losses.sharedSince.has(email)))
    }

    async setPlan(subscriptionState) {
        const firms = this.server.db
            .selectFrom('firms')
            .select('id')
            .where('subscriptionState', '<>', subscriptionState)
        for (const firm of await firms.execute())
            await changeRow(this.server, firm, 'firms', firm, { subscriptionState })
    }

    async step() {
        this.clock.time += this.pick([1, 1_000, MINUTE, MINUTE, 20 * MINUTE])
        const device = this.pick(this.devices)
        if (device.life.dead) await device.start()
        if (!device.session.state.get().account) return signInAgain(this, device)
        const roll = this.random(1_000)
        const firmless = !device.diary || ['lost', 'removed'].includes(device.diary.readOnly)
        if (firmless && (!device.diary || roll < 200)) await this.attempt(device, () => findFirm(this, device))
        else if (roll < 620) for (let left = this.pick([1, 3, 8]); left > 0; left--) await this.edit(device)
        else if (roll < 830) await this.syncBadly(device)
        else if (roll < 865) device.online = !device.online
        else if (roll < 885) await device.start()
        else if (roll < 905) device.store.writesLeft = this.random(8)
        else if (roll < 910) this.fillStore(device)
        else if (roll < 920) device.skew = this.pick([0, 0, -60 * MINUTE, 365 * DAY])
        else if (roll < 950) await this.attend(device)
        else if (roll < 975) await this.attempt(device, () => device.lastSaved?.undo())
        else await this.pickWeighted(this.upheavals)(this, device)
    }

    /** A full store gives up its history, and is then no backup of it. */
    fillStore(device) {
        device.store.capacity = device.store.size + this.pick([0, 3_000, 30_000, Number.POSITIVE_INFINITY])
        this.losses.held.delete(device)
    }

    async syncBadly(device) {
        device.fault = () => this.pick(['lose request', 'lose reply', 'repeat', ...Array(12).fill(undefined)])
        await device.diary.sync()
        device.fault = () => undefined
        await device.session.resume()
    }

    async edit(device) {
        const { diary } = device
        const mark = () => `${diary.userId.slice(0, 8)} wrote ${++this.marks}`
        const { pick, chance } = this
        if (!diary.state.get().usable) return
        const edits = simulatedEdits({ diary, pick, chance, today: localDate(this.clock.time), mark })
        const weighted = OPERATIONS.filter(({ name }) => name !== 'undo').map((operation) => {
            if (!edits[operation.name]) throw new Error(`The simulation has no input for ${operation.name}.`)
            return [edits[operation.name][0], operation]
        })
        const operation = this.pickWeighted(weighted)
        const input = edits[operation.name][1]()
        if (!input) return
        await this.attempt(device, async () => {
            device.lastSaved = await diary.perform(operation, input)
        })
    }

    /** A refusal is a message to the user, and so is a store that fails. Anything else is a fault. */
    async attempt(device, work) {
        const { diary } = device
        const before = new Set(diary?.state.get().edits.map(({ id }) => id))
        if (diary) this.dates.before({ diary })
        try {
            await work()
        } catch (error) {
            if (!(error instanceof Refusal) && !device.life.dead && error.message !== 'Disk full') throw error
        }
        for (const edit of diary?.state.get().edits ?? []) {
            if (before.has(edit.id) || this.saved.has(edit.id)) continue
            this.saved.set(edit.id, device)
            this.losses.saved(edit)
            this.dates.saved({ diary }, edit)
            this.operations++
        }
    }

    async attend(device) {
        await this.attempt(device, () => resumeSharing(this, device))
        const refused = this.pick(device.diary?.state.get().edits.filter(({ refusal }) => refusal) ?? [])
        if (!refused) return
        if (this.chance(0.4)) return this.attempt(device, () => device.diary.retry(refused.id))
        this.saved.delete(refused.id)
        await this.attempt(device, () => device.diary.discard(refused.id))
    }

    /** Mends every network and plan, and syncs until nothing moves. Then each device restarts without a network. */
    async rest() {
        for (let round = 0; round < 4; round++) {
            for (const device of this.devices) await this.settleDown(device, round === 1)
        }
        for (const device of this.devices) {
            device.online = false
            await device.start()
            await device.diary.catchUp()
        }
    }

    async settleDown(device, mayResume) {
        await this.setPlan('active')
        device.online = true
        device.store.capacity = Number.POSITIVE_INFINITY
        await device.start()
        await this.attempt(device, () => device.session.refreshAccount())
        await device.session.resume()
        await this.syncSignedIn(device)
        if (!device.diary || device.diary.state.get().serverLacks) {
            await findFirm(this, device)
            await this.setPlan('active')
            await this.syncSignedIn(device)
        }
        if (mayResume && this.chance(0.5)) await resumeSharing(this, device)
    }

    async syncSignedIn(device) {
        await device.diary?.sync()
        if (!(await device.isSignedIn())) await signInAgain(this, device)
    }

    /** The edits that a user can find under "Needs attention". */
    get needingAttention() {
        return new Set(this.devices.flatMap((device) => stuckEdits(device.edits).map(({ id }) => id)))
    }
}
