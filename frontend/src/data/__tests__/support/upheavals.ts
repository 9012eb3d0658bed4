import { purgeCases } from '@advocate-diary/backend/jobs/purgeCases'
import { DAY_MS } from '@advocate-diary/domain/dates/days'
import { openEarlier } from '../../recovery/earlierDiaries'
import { backUp, loseEverything, putFolderBack, restore } from './disasters'
import { callAsOwner } from './simulatedPeople'

async function loseHistory(simulation, disaster, backup) {
    const { devices, losses, server } = simulation
    for (const device of devices) {
        device.store.capacity = Number.POSITIVE_INFINITY
        losses.noteHeld(device, await openEarlier(device.session.host, { id: '', email: device.email }, undefined))
    }
    await disaster(server, backup)
    if (disaster === putFolderBack) losses.sharedSince.clear()
    else losses.pauseSharing(simulation.emails)
    await simulation.historyLost()
}

function fromBackup(disaster) {
    return (simulation) =>
        simulation.backups[0] && loseHistory(simulation, disaster, simulation.pick(simulation.backups))
}

async function passDays(simulation, days) {
    const { server, clock, purgedIds } = simulation
    const caseIds = async () => (await server.db.selectFrom('cases').select('id').execute()).map(({ id }) => id)
    const before = await caseIds()
    for (let day = 0; day < days; day++) {
        clock.time += DAY_MS
        await purgeCases(server.services)
    }
    const left = new Set(await caseIds())
    for (const id of before) if (!left.has(id)) purgedIds.add(id)
}

async function removeLastMember(simulation) {
    const { body } = await callAsOwner(simulation, 'GET', '/members')
    const member = body.items?.find(({ email }) => email === simulation.emails[2])
    if (member) await callAsOwner(simulation, 'DELETE', `/members/${member.id}`)
}

function leaveFirm(simulation) {
    const device = simulation.devices.at(-1)
    return simulation.attempt(device, () => device.session.leaveFirm())
}

/** The server's clock runs a month fast, or is put right. */
function jumpClock({ clock }) {
    clock.time += (clock.fast ? -35 : 35) * DAY_MS
    clock.fast = !clock.fast
}

/** What befalls any firm: how often, and what. */
export const EVERYDAY = [
    [2, ({ server }, { user }) => server.db.deleteFrom('tokens').where('userId', '=', user.id).execute()],
    [1, (simulation) => simulation.setPlan('expired')],
    [5, (simulation) => simulation.setPlan('active')],
    [2, (simulation) => passDays(simulation, 3)],
    [1, (simulation) => passDays(simulation, 32)],
    [1, removeLastMember],
    [1, leaveFirm],
    [1, jumpClock],
]

export const DISASTERS = [
    [
        6,
        async ({ backups, server, spareBackups }) =>
            backups.push(await backUp(server, backups[2] ? backups.shift() : spareBackups.pop())),
    ],
    [3, fromBackup(restore)],
    [3, fromBackup(putFolderBack)],
    [1, (simulation) => loseHistory(simulation, loseEverything)],
    [2, (simulation, device) => simulation.replaceDevice(device)],
]
