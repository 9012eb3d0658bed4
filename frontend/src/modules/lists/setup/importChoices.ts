import { draftKey, type ImportPreview } from '@advocate-diary/domain/lists/import/preview'
import type { ImportDraft } from '@advocate-diary/domain/lists/import/read'

type Preview = ImportPreview<ImportDraft>

/** What the user decided about the lines that are not simply new. */
export interface ImportChoices {
    /** The keys of similar lines to add all the same. */
    similar: ReadonlySet<string>
    restore: boolean
}

export const NO_CHOICES: ImportChoices = { similar: new Set(), restore: false }

export function restorableIn({ existing }: Preview): ImportDraft[] {
    return existing.filter(({ draft, item }) => item.archived && !draft.archived).map(({ draft }) => draft)
}

/** The drafts to store, in the order of their lines, and whether the list has room for them. */
export function chosenDrafts(
    drafts: readonly ImportDraft[],
    preview: Preview,
    { similar, restore }: ImportChoices,
): { drafts: ImportDraft[]; fits: boolean } {
    const ticked = preview.similar.map(({ draft }) => draft).filter((draft) => similar.has(draftKey(draft)))
    const chosen = new Set([...preview.fresh, ...ticked, ...(restore ? restorableIn(preview) : [])])
    return {
        drafts: drafts.filter((draft) => chosen.has(draft)),
        fits: preview.fresh.length + ticked.length <= preview.room,
    }
}
