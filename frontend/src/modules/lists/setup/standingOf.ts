import type { AdditionVerdict } from '@advocate-diary/domain/lists/addition'
import { i18n } from '@/src/locales/i18n'

/** Says how a label that is on offer stands with the list, unless it is simply new. */
export function standingOf(found: AdditionVerdict): string | null {
    if ('items' in found) return i18n.t('listField.like', { label: found.items[0]?.label })
    if ('item' in found) return i18n.t(found.item.archived ? 'listField.willRestore' : 'listField.alreadyThere')
    return null
}
