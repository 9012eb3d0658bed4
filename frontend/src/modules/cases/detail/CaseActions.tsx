import { isScheduled } from '@advocate-diary/domain/caseRules'
import type { Case, Hearing } from '@advocate-diary/domain/model'
import { closeCase } from '@advocate-diary/domain/operations/cases/closeCase'
import { deleteCase } from '@advocate-diary/domain/operations/cases/deleteCase'
import { reopenCase } from '@advocate-diary/domain/operations/cases/reopenCase'
import { restoreCase } from '@advocate-diary/domain/operations/cases/restoreCase'
import { seenOf } from '@advocate-diary/domain/operations/witness'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { Saved } from '@/src/data/diary'
import { useDiary } from '@/src/data/hooks/useDiary'
import { cancelledByClosing, datesOf, hearingsInOrder } from '@/src/data/rows/caseHearings'
import { agreesTo, ask } from '../../kit/ask'
import { Group } from '../../kit/Group'
import { Row } from '../../kit/Row'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'

type Props = { matter: Case; hearings: readonly Hearing[]; onDeleted: () => void }

/** Close or Reopen, and Delete. Each acts on the hearings that its question named, and no others. */
export function CaseActions({ matter, hearings, onDeleted }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const disabled = !useCanEdit(matter.ownerId)
    const { save } = useSave()
    const { id, caseNumber: number } = matter

    const close = async (): Promise<void> => {
        const scheduled = (): Hearing[] => hearingsInOrder(diary, id).filter(isScheduled)
        const shown = scheduled()
        const status = await ask({
            title: t('cases.closeTitle', { number }),
            message: t('cases.closeMessage', { count: shown.length, dates: datesOf(shown) }),
            choices: [
                { id: 'closed', label: t('cases.close') },
                { id: 'disposed', label: t('cases.markDisposed') },
            ],
            cancelLabel: t('cases.keepOpen'),
        })
        if (!status) return
        // A date that arrived while the question was open has not been seen.
        if (datesOf(scheduled()) !== datesOf(shown)) return close()
        await save(() => diary.perform(closeCase, { id, status }), t(`cases.now.${status}`))
    }
    const reopen = async (): Promise<void> => {
        const offered = cancelledByClosing(hearings)
        const count = offered.length
        const answer =
            count === 0
                ? 'without'
                : await ask({
                      title: t('cases.reopenTitle', { number }),
                      message: t('cases.reopenMessage', { count, dates: datesOf(offered) }),
                      choices: [
                          { id: 'with', label: t('cases.reopenWith', { count }) },
                          { id: 'without', label: t('cases.reopenWithout') },
                      ],
                  })
        if (!answer) return
        const restoreHearingIds = answer === 'with' ? offered.map((hearing) => hearing.id) : []
        await save(() => diary.perform(reopenCase, { id, restoreHearingIds }), t('cases.now.open'))
    }
    const remove = async (): Promise<void> => {
        const seen = seenOf(diary.rows, id)
        const agreed = await agreesTo(t('cases.deleteConfirm'), {
            title: t('cases.deleteTitle', { number }),
            message: t('cases.deleteMessage', { title: matter.title }),
        })
        const work = async (): Promise<Saved> => {
            await diary.perform(deleteCase, { id, seen })
            return { undo: async () => void (await diary.perform(restoreCase, { id })) }
        }
        if (agreed && (await save(work, t('cases.deleted', { number })))) onDeleted()
    }
    return (
        <Group>
            {matter.status === 'open' ? (
                <Row icon="archive" label={t('cases.close')} disabled={disabled} onPress={close} />
            ) : (
                <Row icon="folder-open-o" label={t('cases.reopen')} disabled={disabled} onPress={reopen} />
            )}
            <Row icon="trash-o" tone="error" label={t('cases.delete')} disabled={disabled} onPress={remove} />
        </Group>
    )
}
