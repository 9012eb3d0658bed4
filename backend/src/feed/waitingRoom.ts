import type { FastifyInstance } from 'fastify'
import { newsOf } from '../db/news'
import { startRun } from '../recovery/restores'
import type { Services } from '../services'

const MOST_WAITING = 20_000

/** Each waiting request is an open file, and a tenth of those that the process may have are left for other work. */
function roomInProcess(): number {
    const { userLimits } = process.report.getReport() as { userLimits?: { open_files: { soft: number | string } } }
    const files = userLimits?.open_files.soft
    return typeof files === 'number' ? Math.min(MOST_WAITING, Math.floor(files * 0.9) - 100) : MOST_WAITING
}

const ROOM = roomInProcess()

/** The requests that a server holds open until there is news for them. */
class WaitingRoom {
    capacity = ROOM
    private readonly endings = new Set<() => void>()
    private readonly services: Services

    constructor(services: Services) {
        this.services = services
    }

    get size(): number {
        return this.endings.size
    }

    get isFull(): boolean {
        return this.size >= this.capacity
    }

    /** Asks `hasNews` now and at each commit on the topics. Resolves when it says so, at `ms`, or if `gone` closes. */
    async hold(
        topics: readonly string[],
        ms: number,
        gone: NodeJS.EventEmitter,
        hasNews: () => Promise<boolean>,
    ): Promise<void> {
        let ended = false
        let resume = (): void => undefined
        const wake = (): void => resume()
        const end = (): void => {
            ended = true
            wake()
        }
        const subscriptions = topics.map((topic) => newsOf(this.services.db).subscribe(topic, wake))
        const timer = setTimeout(end, ms)
        gone.once('close', end)
        this.endings.add(end)
        try {
            while (!ended) {
                // Made before asking, so that a commit during the question is not missed.
                const woken = new Promise<void>((resolve) => {
                    resume = resolve
                })
                if (await hasNews()) return
                await woken
            }
        } finally {
            this.endings.delete(end)
            clearTimeout(timer)
            for (const unsubscribe of subscriptions) unsubscribe()
        }
    }

    /** Answers every waiting request, and holds no more. */
    close(): void {
        this.capacity = 0
        for (const end of this.endings) end()
    }
}

declare module 'fastify' {
    interface FastifyInstance {
        waitingRoom: WaitingRoom
    }
}

/** Says so in the log if the database has been restored since the last call. */
function restoreWatch({ db, log }: Services): () => Promise<void> {
    let known: string | undefined
    return async () => {
        const { epoch } = await db.selectFrom('installation').select('epoch').executeTakeFirstOrThrow()
        if (known && known !== epoch) log('The database was restored while this server was cut off from it.')
        known = epoch
    }
}

/** Gives the app its waiting room, which hears of other processes' commits for as long as the app runs. */
export async function openWaitingRoom(app: FastifyInstance, services: Services): Promise<void> {
    // A server on a full disk still starts, so that the diary can be read.
    await startRun(services.db).catch(() => undefined)
    const news = newsOf(services.db)
    const checkForRestore = restoreWatch(services)
    const stopListening = news.relay?.listen(
        (topic) => news.wake(topic),
        () => {
            news.wakeAll()
            checkForRestore().catch(() => undefined)
        },
    )
    app.decorate('waitingRoom', new WaitingRoom(services))
    app.addHook('preClose', async () => {
        app.waitingRoom.close()
        await stopListening?.()
    })
}
