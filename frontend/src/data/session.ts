import type { Account, NewFirm, User } from '@advocate-diary/domain/wire'
import { Diary } from './diary'
import type { Host } from './host'
import { storagePrefix } from './replica'
import { readJson } from './storage/stores'
import { Api } from './sync/api'
import { Watched } from './watched'

export interface SessionState {
    /** False until the store has been read. */
    started: boolean
    /** The store could not be read, so the session has not started. */
    unreadable: boolean
    /** Null when nobody is signed in. */
    account: Account | null
    /** Null until the account has a firm. */
    diary: Diary | null
}

const ACCOUNT = 'account'

/** Who is signed in on this device, and their diary. */
export class Session {
    readonly state = new Watched<SessionState>({ started: false, unreadable: false, account: null, diary: null })
    private readonly host: Host
    private token: string | null = null
    private api: Api

    constructor(host: Host) {
        this.host = host
        this.api = new Api(host)
    }

    /** Opens what the store holds, without the network: at a start, and when another tab has written. */
    async resume(): Promise<void> {
        await this.exclusively(async () => {
            const [token, account] = await Promise.all([
                // An open diary outlasts a failed read. At a start, signing in again mends it and loses no edit.
                this.host.tokens.read().catch(() => this.token),
                readJson<Account>(this.host.store, ACCOUNT),
            ])
            // A token can outlive a reinstall, so it counts only together with its account.
            await this.enter(account ? token : null, token ? (account ?? null) : null)
        }).catch((error: unknown) => {
            if (this.state.get().started) throw error
            this.state.patch({ unreadable: true })
        })
    }

    async requestCode(email: string): Promise<void> {
        await new Api(this.host).call('POST', '/auth/code', { data: { email } })
    }

    async signIn(email: string, code: string): Promise<void> {
        const data = { email, code }
        const { token } = await new Api(this.host).call<{ token: string; user: User }>('POST', '/auth/verify', { data })
        const account = await new Api(this.host, token).call<Account>('GET', '/me')
        await this.exclusively(async () => {
            // The old token goes first, so that no crash can pair it with this account.
            await this.host.tokens.write(null)
            await this.remember(account)
            await this.host.tokens.write(token)
            await this.enter(token, account)
        })
        this.host.tabs.tell()
    }

    createFirm(firm: NewFirm): Promise<void> {
        return this.moveToFirm('/firms', firm)
    }

    acceptInvitation(id: string, choices: { displayName?: string; leave?: boolean } = {}): Promise<void> {
        return this.moveToFirm(`/invitations/${encodeURIComponent(id)}/accept`, choices)
    }

    async declineInvitation(id: string): Promise<void> {
        await this.api.call('POST', `/invitations/${encodeURIComponent(id)}/decline`, { data: {} })
        await this.refreshAccount()
    }

    async leaveFirm(): Promise<void> {
        await this.state.get().diary?.sync()
        await this.api.call('POST', '/firms/leave', { data: {} })
        await this.state.get().diary?.sync()
    }

    async refreshAccount(): Promise<void> {
        const { token } = this
        const account = await this.api.call<Account>('GET', '/me')
        await this.exclusively(async () => {
            if (token !== this.token || JSON.stringify(account) === JSON.stringify(this.state.get().account)) return
            await this.remember(account)
            await this.enter(token, account)
            await this.forgetOtherFirms(account)
            this.host.tabs.tell()
        })
    }

    /** Clears this user's copy and queue. The caller warns first if edits are waiting. */
    async signOut(): Promise<void> {
        const { api, host } = this
        const userId = this.state.get().account?.user.id
        await this.exclusively(async () => {
            await host.tokens.write(null)
            await this.enter(null, null)
            host.tabs.tell()
            await host.store.remove([ACCOUNT, ...(userId ? await host.store.keys(storagePrefix(userId)) : [])])
        })
        // Without a connection the token cannot be ended; it is gone from the device, and lapses unused.
        await api.call('POST', '/auth/sign-out', { data: {} }).catch(() => undefined)
    }

    /** A reply can be lost and a repeat is refused, so after a failure the account says whether the move was made. */
    private async moveToFirm(path: string, data: object): Promise<void> {
        const activeAs = (): string | undefined => {
            const member = this.state.get().account?.member
            return member?.status === 'active' ? member.id : undefined
        }
        const before = activeAs()
        try {
            await this.api.call('POST', path, { data })
        } catch (error) {
            await this.refreshAccount()
            if (activeAs() && activeAs() !== before) return
            throw error
        }
        await this.refreshAccount()
    }

    /** After a 401 the copy and queue stay in the store, for when the same user signs in again. */
    private async lapse(token: string): Promise<void> {
        await this.exclusively(async () => {
            if (this.token === token) await this.enter(null, null)
            if ((await this.host.tokens.read()) === token) await this.host.tokens.write(null)
        })
    }

    private async enter(token: string | null, account: Account | null): Promise<void> {
        const old = this.state.get().diary
        const sameToken = token === this.token
        if (!sameToken) this.api = this.apiFor(token)
        this.token = token
        let diary = sameToken && old?.firm.id === account?.firm?.id ? old : null
        if (diary !== old) old?.close()
        if (!diary && account?.firm && account.member) {
            const membership = { userId: account.user.id, firm: account.firm, member: account.member }
            diary = new Diary(this.host, this.api, membership, () => this.refreshAccount())
            await diary.load()
        }
        this.state.patch({ started: true, unreadable: false, account, diary })
    }

    private apiFor(token: string | null): Api {
        // A dead token that the store fails to drop only earns another 401.
        return token
            ? new Api(this.host, token, () => void this.lapse(token).catch(() => undefined))
            : new Api(this.host)
    }

    private remember(account: Account): Promise<void> {
        return this.host.store.set(ACCOUNT, JSON.stringify(account))
    }

    /** An earlier firm's rows leave the device. Edits that never reached it stay until sign-out. */
    private async forgetOtherFirms({ user, firm }: Account): Promise<void> {
        const keys = await this.host.store.keys(storagePrefix(user.id))
        const kept = (key: string): boolean =>
            key.includes('/queue/') || (firm !== null && key.startsWith(storagePrefix(user.id, firm.id)))
        await this.host.store.remove(keys.filter((key) => !kept(key)))
    }

    private exclusively(work: () => Promise<void>): Promise<void> {
        return this.host.tabs.exclusively('session', work)
    }
}
