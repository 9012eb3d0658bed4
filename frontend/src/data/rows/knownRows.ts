import { DEFAULTS, ENTITIES, perEntity, RECORDS } from '@advocate-diary/domain/records/table'
import type { Change } from '@advocate-diary/domain/wire'

/** The kinds and fields that this version reads. A copy that was loaded for others is loaded again. */
export const KNOWN_FIELDS = ENTITIES.map((entity) => `${entity}:${Object.keys(RECORDS[entity].fields)}`).join(' ')

const DEFAULTED = perEntity((entity) => Object.keys(DEFAULTS[entity]))

/** What this version reads of another's changes: no unknown kind, and each missing field as its default. */
export function known<Each extends Change>(changes: readonly Each[]): Each[] {
    const read = changes.filter(({ entity }) => Object.hasOwn(RECORDS, entity))
    return read.map((change) =>
        !('row' in change) || DEFAULTED[change.entity].every((name) => name in change.row)
            ? change
            : { ...change, row: { ...DEFAULTS[change.entity], ...change.row } },
    )
}
