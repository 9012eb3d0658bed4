import type { ListItem, ListKind } from '@advocate-diary/domain/model'
import { addListItem } from '@advocate-diary/domain/operations/lists/addListItem'
import { updateListItem } from '@advocate-diary/domain/operations/lists/updateListItem'
import type { Diary } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { i18n } from '@/src/locales/i18n'
import { ask } from '../../kit/ask'
import { reportDone } from '../../sync/useSave'
import { labelOf } from '../listItems'
import { judgeOf } from './prepared'

const AS_NEW = 'new'

type Addition = { kind: ListKind; label: string; complexId?: string | null }

async function add(diary: Diary, addition: Addition): Promise<string> {
    const id = diary.newId()
    reportDone(
        i18n.t('listField.added', { label: addition.label }),
        await diary.perform(addListItem, { id, ...addition }),
    )
    return id
}

async function take(diary: Diary, { id, label, archived }: ListItem): Promise<string> {
    if (archived) {
        const saved = await diary.perform(updateListItem, { id, archived: false })
        reportDone(i18n.t('listField.restored', { label }), saved)
    }
    return id
}

function askToRestore({ label }: ListItem): Promise<string | null> {
    return ask({
        title: i18n.t('listField.archivedTitle', { label }),
        message: i18n.t('listField.archivedMessage'),
        choices: [{ id: 'restore', label: i18n.t('listField.restore') }],
    })
}

function askWhichWasMeant({ rows }: Diary, typed: string, items: readonly ListItem[]): Promise<string | null> {
    const known = items.map(({ id, archived }) => ({
        id,
        label: i18n.t(archived ? 'listField.restoreLabel' : 'listField.use', { label: labelOf(rows, id) }),
    }))
    return ask({
        title: i18n.t(items.length > 1 ? 'listField.didYouMeanOne' : 'listField.didYouMean', {
            label: items[0]?.label,
        }),
        message: i18n.t('listField.youTyped', { label: typed }),
        choices: [...known, { id: AS_NEW, label: i18n.t('listField.addAsNew', { label: typed }) }],
    })
}

async function addLabel(diary: Diary, addition: Addition): Promise<string | undefined> {
    const found = judgeOf(diary, addition.kind)(addition.label, addition.complexId)
    if ('item' in found) {
        return !found.item.archived || (await askToRestore(found.item)) ? take(diary, found.item) : undefined
    }
    if (!('items' in found)) return add(diary, addition)
    const answer = await askWhichWasMeant(diary, addition.label, found.items)
    if (answer === AS_NEW) return add(diary, addition)
    const meant = found.items.find(({ id }) => id === answer)
    return meant && take(diary, meant)
}

/**
 * Gives the id of the item that a typed label stands for, adding or restoring it as the user decides, or undefined
 * if they cancel. A label that cannot be stored rejects with a `Refusal`.
 */
export function useAddLabel(kind: ListKind): (label: string, complexId?: string | null) => Promise<string | undefined> {
    const diary = useDiary()
    return (label, complexId) => addLabel(diary, { kind, label: label.trim(), complexId })
}
