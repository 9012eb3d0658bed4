import assert from 'node:assert/strict'
import { shelvedBy } from '@advocate-diary/domain/lists/shelves'

// The rules are said again here on purpose: the diary's own must not judge themselves.

const isOpen = ({ status }) => status === 'open'
const stands = ({ state }) => state !== 'cancelled'

/** Each date and note that these rows show, named with its case, and in how many places. `all` gives a kind's rows. */
function shownIn(all, evenIfDeleted = false) {
    const shown = new Map()
    const add = (caseId, date, notes) => {
        const names = [
            ...(date ? [`date ${date}`] : []),
            ...(notes ? notes.split('\n\n') : []).map((note) => `note ${note}`),
        ]
        for (const name of names) shown.set(`${caseId} ${name}`, (shown.get(`${caseId} ${name}`) ?? 0) + 1)
    }
    const deleted = new Set(all('cases').flatMap(({ id, deletedAt }) => (deletedAt ? id : [])))
    for (const { id, notes } of all('cases')) add(id, null, notes)
    for (const one of all('hearings')) {
        const listedOrHeard = one.state === 'scheduled' ? evenIfDeleted || !deleted.has(one.caseId) : stands(one)
        add(one.caseId, listedOrHeard && one.date, !one.hidden && one.outcome)
    }
    for (const { caseId, date, notes } of all('clashes').filter(isOpen)) add(caseId, date, notes)
    for (const { caseId, nextDate, outcome } of all('reports').filter(isOpen)) add(caseId, nextDate, outcome)
    return shown
}

/** The dates and notes that the user typed into an edit. */
function givenIn({ name, input, subjects }, all) {
    if (!/^(create|update)(Case|Hearing)$|^(recordOutcome|adjournHearings|reportHearing|confirmReport)$/.test(name))
        return []
    const date = input.nextDate ?? input.nextHearing?.date ?? (name !== 'adjournHearings' && input.date)
    const note = input.outcome ?? input.notes
    return all('cases')
        .filter(({ id }) => subjects.includes(id))
        .flatMap(({ id }) => [date && `${id} date ${date}`, note && `${id} note ${note}`].filter(Boolean))
}

function doubledDays(hearings, beforeLoss) {
    const days = shelvedBy(hearings.filter(stands), ({ caseId, date }) => `${caseId} date ${date}`)
    const apart = (ofDay) =>
        ofDay.length === 1 || new Set(ofDay.flatMap(({ time }) => time ?? [])).size === ofDay.length
    const recordedTwice = (day, ofDay) => beforeLoss.has(day) && ofDay.every(({ state }) => state !== 'scheduled')
    return [...days].flatMap(([day, ofDay]) => (apart(ofDay) || recordedTwice(day, ofDay) ? [] : day))
}

function statusFaults({ cases, hearings }) {
    const scheduled = new Set(hearings.flatMap(({ state, caseId }) => (state === 'scheduled' ? caseId : [])))
    return cases.flatMap(({ id, status }) =>
        status !== 'open' && scheduled.has(id) ? `${id} is ${status} with a date` : [],
    )
}

function attendingFaults({ cases, hearings, members }) {
    const shared = new Set(
        cases.flatMap(({ id, visibility, deletedAt }) => (visibility === 'firm' && !deletedAt ? id : [])),
    )
    const active = new Set(members.flatMap(({ userId, status }) => (status === 'active' ? userId : [])))
    return hearings
        .filter(({ state, attendingId }) => state === 'scheduled' && attendingId)
        .filter(({ caseId, attendingId }) => !shared.has(caseId) || !active.has(attendingId))
        .map(({ caseId }) => `${caseId} is attended by someone who cannot see it`)
}

/** Accounts for every date and note that a simulated user gives. */
export class DateAccounts {
    /** For each saved edit, what its user typed, and what they saw it take away. */
    edits = new Map()
    /** What the backend has been given, with the edit's name, and nobody who saw it has since removed. */
    owed = new Map()
    /** The stamp of the edit that alone gave each. Its Undo takes that back, even where the device showed it joined. */
    givenOnlyAt = new Map()
    everShown = new Set()
    /** A lost day that was entered and recorded again comes back with both outcomes. */
    beforeLoss = new Set()

    rowsOf =
        ({ diary }) =>
        (entity) =>
            diary.rows.all(entity)

    viewsOf = (device) => [false, true].map((evenIfDeleted) => shownIn(this.rowsOf(device), evenIfDeleted))

    /** Call just before a device makes or retries an edit. */
    before(device) {
        this.shown = this.viewsOf(device)
    }

    saved(device, edit) {
        const views = this.viewsOf(device)
        for (const each of views[1].keys()) this.everShown.add(each)
        const removed = views.flatMap((after, view) =>
            [...this.shown[view]].flatMap(([each, places]) => ((after.get(each) ?? 0) < places ? each : [])),
        )
        this.edits.set(edit.id, { ...edit, given: givenIn(edit, this.rowsOf(device)), removed })
    }

    /** Call in the order in which the backend applies edits. */
    applied({ id }) {
        const { name, input, given = [], removed = [] } = this.edits.get(id) ?? {}
        for (const each of removed) this.owed.delete(each)
        if (name === 'undo')
            for (const [each, at] of this.givenOnlyAt) if (at === input.actionAt) this.owed.delete(each)
        for (const each of given) {
            this.givenOnlyAt.set(each, this.owed.has(each) ? null : input.updatedAt)
            this.owed.set(each, name)
        }
    }

    /** What a restore takes away is accounted for row by row, elsewhere. */
    historyLost() {
        this.owed.clear()
        this.beforeLoss = new Set(this.everShown)
    }

    faultsIn(stored) {
        const shown = shownIn((entity) => stored[entity])
        const caseIds = new Set(stored.cases.map(({ id }) => id))
        // A purged case has taken its notes and past hearings with it.
        const lost = [...this.owed].filter(([each]) => !shown.has(each) && caseIds.has(each.split(' ')[0]))
        return [
            ...lost.map(([each, name]) => `${each}, given by ${name}, is lost`),
            ...doubledDays(stored.hearings, this.beforeLoss).map((day) => `${day} is doubled`),
            ...statusFaults(stored),
            ...attendingFaults(stored),
        ]
    }

    atRest(stored) {
        assert.deepEqual(this.faultsIn(stored), [])
    }
}
