import type { Member } from '@advocate-diary/domain/model'
import type { Diary } from '@/src/data/diary'

const RANKS = { active: 1, invited: 2, removed: 3 }

/** The owner, then active, invited and removed members, each by name. */
export function membersOf({ rows }: Diary): Member[] {
    const place = ({ role, status, displayName }: Member): string =>
        `${role === 'owner' ? 0 : RANKS[status]} ${displayName.toLowerCase()}`
    return rows.all('members').sort((a, b) => (place(a) < place(b) ? -1 : 1))
}

/** The others who are or were in the firm, and so may have shared cases. */
export function colleaguesOf(diary: Diary): Member[] {
    return membersOf(diary).filter(({ userId }) => userId && userId !== diary.userId)
}

export function advocateName({ rows }: Diary, userId: string): string | undefined {
    return rows.all('members').find((member) => member.userId === userId)?.displayName
}

export function ownsFirm({ member }: Diary): boolean {
    return member.role === 'owner' && member.status === 'active'
}
