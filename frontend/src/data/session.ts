import type { Account, NewFirm, User } from '@advocate-diary/domain/wire'
import type { Diary } from './diary'
import { unsentOf } from './edits/editQueue'
import type { Host } from './host'
import { OpenDiaries, type SessionLink } from './openDiaries'
import { forgetDiaries, noteAddress } from './recovery/earlierDiaries'
import { ACCOUNT, WIPED } from './storage/keys'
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
    /** Null until the account has a firm, unless the device holds a diary that the server has lost. */
    diary: Diary | null
    /** The user signed this device out from another, and its copy has been cleared. */
    signedOutElsewhere: boolean
    /** The system wiped the store, so the diary has to load again. The user has not yet dismissed that news. */
    wiped: boolean
}

/** Who is signed in on this device, and their diary. */
export class Session {
    readonly state = new Watched<SessionState>({
        started: false,
        unreadable: false,
        account: null,
        diary: null,
        signedOutElsewhere: false,
        wiped: false,
    })
    private readonly host: Host
    private token: string | null = null
    private api: Api
    private diaries: OpenDiaries | undefined
    private readonly link: SessionLink = {
        refresh: () => this.refreshAccount(),
        invitations: () => this.state.get().account?.invitations.length ?? 0,
        syncPresent: async () => this.diaries?.present?.sync(),
    }

    constructor(host: Host) {
        this.host = host
        this.api = new Api(host)
    }

    /** What signing out would lose, of diaries on screen or not: rows that the server lacks, and how many edits. */
    get unsynced(): { rows: boolean; edits: number } {
        const states = this.diaries?.states ?? []
        return {
            rows: states.some(({ serverLacks }) => serverLacks),
            edits: states.flatMap(({ edits }) => unsentOf(edits)).length,
        }
    }

    /** Opens what the store holds, without the network: at a start, and when another tab has written. */
    async resume(): Promise<void> {
        // This opens the store while the lock is on its way.
        this.host.store.get(WIPED).catch(() => undefined)
        await this.exclusively(async () => {
            const [token, account] = await Promise.all([
                // An open diary outlasts a failed read. At a start, signing in again mends it and loses no edit.
                this.host.tokens.read().catch(() => this.token),
                readJson<Account>(this.host.store, ACCOUNT),
            ])
            // A token can outlive a reinstall, so it counts only together with its account.
            const entering = this.enter(account ? token : null, token ? (account ?? null) : null)
            const [wiped] = await Promise.all([this.host.store.get(WIPED), entering])
            this.state.patch({ wiped: wiped !== undefined })
        }).catch((error: unknown) => {
            if (this.state.get().started) throw error
            this.state.patch({ unreadable: true })
        })
    }

    async dismissWiped(): Promise<void> {
        this.state.patch({ wiped: false })
        await this.host.store.remove([WIPED])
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

    /** Edits that cannot be sent first wait, and go along into the next firm. */
    async leaveFirm(): Promise<void> {
        await this.link.syncPresent()
        await this.api.call('POST', '/firms/leave', { data: {} })
        await this.link.syncPresent()
    }

    /** Registers anew the firm of a diary that the server has lost, and sends it the diary. */
    async putBack({ firm: { name, countryCode, timeZone }, member: { displayName } }: Diary): Promise<void> {
        await this.createFirm({ name, countryCode, timeZone, displayName, starterLists: false })
        await this.link.syncPresent()
    }

    async refreshAccount(): Promise<void> {
        const { token } = this
        const account = await this.api.call<Account>('GET', '/me')
        await this.exclusively(async () => {
            if (token !== this.token || JSON.stringify(account) === JSON.stringify(this.state.get().account)) return
            await this.remember(account)
            await this.enter(token, account)
            this.host.tabs.tell()
        })
    }

    /** Clears all that the device holds for this address. The caller warns first if the server lacks any of it. */
    async signOut(): Promise<void> {
        const { api } = this
        await this.exclusively(() => this.clear())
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

    private async clear(): Promise<void> {
        const { host } = this
        const { account } = this.state.get()
        await host.tokens.write(null)
        this.diaries?.close()
        host.tabs.tell()
        try {
            if (account) await forgetDiaries(host, account.user)
            await host.store.remove([ACCOUNT, WIPED])
        } finally {
            // Only now, as whoever sees the sign-in screen may close the page at once.
            await this.enter(null, null)
        }
    }

    /** After a 401 the copy and queue stay for when that address signs in again, unless its user ended the token. */
    private async lapse(token: string, code: string): Promise<void> {
        await this.exclusively(async () => {
            if (this.token === token && code === 'signed_out_elsewhere') {
                await this.clear()
                this.state.patch({ signedOutElsewhere: true })
            }
            if (this.token === token) await this.enter(null, null)
            if ((await this.host.tokens.read()) === token) await this.host.tokens.write(null)
        })
    }

    private async enter(token: string | null, account: Account | null): Promise<void> {
        if (token !== this.token || account?.firm?.id !== this.state.get().account?.firm?.id) {
            this.diaries?.close()
            this.diaries = undefined
        }
        if (token !== this.token) this.api = this.apiFor(token)
        this.token = token
        if (account && !this.diaries) {
            const diaries = await OpenDiaries.open(this.host, this.api, account, this.link)
            diaries.present?.state.subscribe(
                () => this.diaries === diaries && this.state.patch({ diary: diaries.shown }),
            )
            this.diaries = diaries
        }
        const signedOutElsewhere = !account && this.state.get().signedOutElsewhere
        this.state.patch({
            started: true,
            unreadable: false,
            account,
            diary: this.diaries?.shown ?? null,
            signedOutElsewhere,
        })
    }

    private apiFor(token: string | null): Api {
        // A dead token that the store fails to drop only earns another 401.
        return token
            ? new Api(this.host, token, (code) => void this.lapse(token, code).catch(() => undefined))
            : new Api(this.host)
    }

    private async remember(account: Account): Promise<void> {
        await noteAddress(this.host, account.user)
        await this.host.store.set(ACCOUNT, JSON.stringify(account))
    }

    private exclusively(work: () => Promise<void>): Promise<void> {
        return this.host.tabs.exclusively('session', work)
    }
}
