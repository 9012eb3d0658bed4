import type { AnyRow, Case, Client, Entity } from '@advocate-diary/domain/model'
import { searchPreparer } from '@advocate-diary/domain/search/caseSearch'
import { labelKey } from '@advocate-diary/domain/text/labelKey'

/**
 * What these tables store as `searchKey`: the part of a search's text that the row itself decides. A change to how
 * that text is made needs a migration that runs `fillSearchKeys`.
 */
export const SEARCH_KEYS: Partial<Record<Entity, (row: AnyRow) => string>> = {
    cases: (row) => searchPreparer({ clientName: () => undefined, court: () => undefined })(row as Case).key,
    clients: (row) => labelKey((row as Client).name),
}
