import { randomUUID } from 'node:crypto'
import { Session } from '../../session'
import { loneTab } from '../../storage/loneTab'

/** A store in memory that can enforce Android's limits, refuse writes, or die at a chosen write. */
export class TestStore {
    values = new Map()
    capacity = Number.POSITIVE_INFINITY
    largestValue = Number.POSITIVE_INFINITY
    writesLeft = Number.POSITIVE_INFINITY

    get size() {
        return [...this.values.values()].reduce((sum, value) => sum + value.length, 0)
    }

    get text() {
        return [...this.values.values()].join('')
    }

    /** One life of the app: once it has died, nothing more that it writes is stored. */
    life() {
        const life = { dead: false }
        const write = () => {
            if (!life.dead && this.writesLeft-- <= 0) life.dead = true
            if (life.dead) throw new Error('The app was killed')
        }
        life.store = {
            get: async (key) => {
                const value = this.values.get(key)
                if (value && Buffer.byteLength(value) > this.largestValue) throw new Error('Row too big')
                return value
            },
            set: async (key, value) => {
                write()
                const growth = value.length - (this.values.get(key)?.length ?? 0)
                if (Number.isFinite(this.capacity) && growth > 0 && this.size + growth > this.capacity)
                    throw new Error('Disk full')
                this.values.set(key, value)
            },
            remove: async (keys) => {
                for (const key of keys) {
                    write()
                    this.values.delete(key)
                }
            },
            keys: async (prefix) => [...this.values.keys()].filter((key) => key.startsWith(prefix)),
        }
        return life
    }
}

/** The real data layer over a test store, talking to a stand-in backend through a network that can fail. */
export class TestDevice {
    online = true
    skew = 0
    /** Asked for each request: 'lose request', 'lose reply', 'repeat', or nothing. */
    fault = () => undefined
    onReply = () => undefined
    requests = []
    store = new TestStore()
    tabs = loneTab()
    wrapStore = (store) => store

    constructor(server, { now = Date.now, newId = randomUUID } = {}) {
        Object.assign(this, { server, now, newId })
    }

    get diary() {
        return this.session.state.get().diary
    }

    get edits() {
        return this.diary.state.get().edits
    }

    async start() {
        if (this.life) this.life.dead = true
        this.store.writesLeft = Number.POSITIVE_INFINITY
        const life = this.store.life()
        const store = this.wrapStore(life.store)
        this.life = life
        this.session = new Session({
            apiUrl: '',
            store,
            tokens: {
                read: async () => (await store.get('token')) ?? null,
                write: (token) => (token ? store.set('token', token) : store.remove(['token'])),
            },
            tabs: this.tabs,
            now: () => this.now() + this.skew,
            newId: this.newId,
            defer: () => undefined,
            adapter: (config) => this.carry(config, life),
        })
        await this.session.resume()
        return this
    }

    /** Another tab of the same browser. */
    openTab() {
        const { server, now, store, tabs, online } = this
        return Object.assign(new TestDevice(server, { now }), { store, tabs, online }).start()
    }

    async signIn(email) {
        if (!this.session) await this.start()
        await this.session.requestCode(email)
        await this.session.signIn(email, this.server.lastCode(email))
        await this.diary?.sync()
        return this
    }

    /** Waits first for the session to act on any 401. */
    async isSignedIn() {
        await this.tabs.exclusively('session', async () => undefined)
        return this.session.state.get().account !== null
    }

    async carry(config, life) {
        const fault = this.fault(config)
        if (!this.online || life.dead || fault === 'lose request') throw new Error('Network Error')
        const query = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined)
        const request = {
            method: config.method.toUpperCase(),
            url: `${config.baseURL}${config.url}?${new URLSearchParams(query)}`,
            headers: config.headers.toJSON(),
            payload: config.data,
        }
        this.requests.push(request)
        let reply = null
        for (let tries = fault === 'repeat' ? 2 : 1; tries > 0; tries--) {
            reply = await this.server.app.inject(request)
            await this.onReply(request, reply)
        }
        if (fault === 'lose reply') throw new Error('timeout of 15000ms exceeded')
        return { status: reply.statusCode, data: reply.body, headers: reply.headers, config }
    }
}
