import { create } from '@advocate-diary/domain/operations/operation'
import { asReceived } from '@advocate-diary/domain/operations/precedence'
import { settle, settleWrites } from '@advocate-diary/domain/operations/settle'
import { parseOrRefuse, shapes } from '@advocate-diary/domain/operations/shapes'
import { OPERATIONS } from '@advocate-diary/domain/operations/table'
import { undoStepsOf } from '@advocate-diary/domain/operations/undo'
import { witness } from '@advocate-diary/domain/operations/witness'
import { ENTITIES } from '@advocate-diary/domain/records/table'
import { Refusal } from '@advocate-diary/domain/refusal'
import { v4 } from 'uuid'
import { Tables } from '../../rows/tables'
import { DateAccounts } from './dates'
import { simulatedEdits } from './simulatedActions'

// The simulation's dates, without its network or database: devices meet far more often, and every edit is checked.

const HOUR = 3_600_000
const DATED = /Hearing|Outcome|Clash|Report|^(update|close|reopen|delete|restore)Case$|^shareCases$/
const BY_NAME = new Map(OPERATIONS.map((operation) => [operation.name, [operation, operation.input(shapes)]]))

function unlessRefused(work) {
    try {
        return work()
    } catch (error) {
        if (!(error instanceof Refusal)) throw error
    }
}

class Backend extends Tables {
    stamps = new Map()
    stampsOf = (entity, id) => this.stamps.get(`${entity}/${id}`)

    store({ rows }) {
        for (const { entity, row, stamps } of rows) {
            this.put(entity, row.id, row)
            this.stamps.set(`${entity}/${row.id}`, stamps)
        }
    }
}

/** A senior with two cases on three devices, and a junior. */
export class Chambers {
    backend = new Backend()
    accounts = new DateAccounts()
    time = Date.parse('2027-03-10T06:00:00Z')
    marks = 0
    log = []

    constructor(random) {
        this.pick = (choices) => choices[random(Math.max(1, choices.length))]
        this.chance = (share) => random(1_000) < share * 1_000
        this.newId = () => v4({ random: Uint8Array.from({ length: 16 }, () => random(256)) })
        const [senior, junior] = [this.newId(), this.newId()]
        const writes = [
            ...[senior, junior].map((userId) => create('members', this.newId(), { userId, status: 'active' })),
            ...['court', 'stage'].map((kind) => create('listItems', this.newId(), { kind, label: kind, order: 0 })),
        ]
        this.backend.store(settleWrites(writes, this.at(0), this.backend, { userId: senior, now: this.at(0) }))
        this.devices = [senior, senior, senior, junior].map((userId) => ({
            diary: { userId, newId: this.newId, rows: new Tables() },
            queue: [],
            skew: this.pick([0, 0, 0, -5 * HOUR, 9_000 * HOUR]),
        }))
        const [first] = this.devices
        this.sync(first)
        for (const name of ['createCase', 'createCase', 'shareCases']) this.edit(first, name)
        for (const device of this.devices) this.sync(device)
    }

    at(skew) {
        return new Date(this.time + skew).toISOString()
    }

    edit(device, chosen) {
        const { pick, chance } = this
        const edits = simulatedEdits({
            diary: device.diary,
            pick,
            chance,
            today: '2027-03-10',
            mark: () => `n${++this.marks}`,
        })
        const name =
            chosen ??
            pick(Object.entries(edits).flatMap(([each, [weight]]) => Array(DATED.test(each) ? weight : 0).fill(each)))
        const typed = edits[name][1]()
        if (typed) this.perform(device, name, typed)
    }

    perform(device, name, typed) {
        const [operation, shape] = BY_NAME.get(name)
        const { rows, userId } = device.diary
        const now = this.at(device.skew)
        const made = unlessRefused(() =>
            witness(operation, parseOrRefuse(shape, { ...typed, updatedAt: now }), rows, { userId, now }),
        )
        if (!made) return
        this.accounts.before(device)
        for (const { entity, row } of made.rows) rows.put(entity, row.id, row)
        const edit = {
            id: this.newId(),
            name,
            input: made.input,
            subjects: made.rows.map(({ row }) => row.caseId ?? row.id),
        }
        this.accounts.saved(device, edit)
        device.queue.push(edit)
        device.undo = name !== 'undo' && { steps: undoStepsOf(made.rows), actionAt: now }
    }

    sync(device) {
        const { backend, accounts } = this
        const { rows, userId } = device.diary
        const actor = { userId, now: this.at(0) }
        const sees = (row) =>
            (row.ownerId ?? userId) === userId || backend.get('cases', row.caseId ?? row.id).visibility === 'firm'
        for (const edit of device.queue.splice(0)) {
            const [operation, shape] = BY_NAME.get(edit.name)
            const input = asReceived(shape.parse(JSON.parse(JSON.stringify(edit.input))), true, actor.now)
            const settled = unlessRefused(() => settle(operation, input, backend, actor))
            this.log.push({ device: this.devices.indexOf(device), edit, settled })
            if (!settled) continue
            backend.store(settled)
            accounts.applied(edit)
            accounts.atRest(Object.fromEntries(ENTITIES.map((entity) => [entity, backend.all(entity)])))
        }
        rows.clear()
        for (const entity of ENTITIES) for (const row of backend.all(entity).filter(sees)) rows.put(entity, row.id, row)
    }

    step() {
        this.time += this.pick([1, 60_000, HOUR])
        const device = this.pick(this.devices)
        if (this.chance(0.3)) this.sync(device)
        else if (device.undo && this.chance(0.1)) this.perform(device, 'undo', device.undo)
        else this.edit(device)
    }
}
