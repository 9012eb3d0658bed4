import type { Case, Visibility } from '@advocate-diary/domain/model'
import { shareCases } from '@advocate-diary/domain/operations/cases/shareCases'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ask } from '../../kit/ask'
import { ButtonBar } from '../../lists/manage/ButtonBar'
import { useCanEdit } from '../../sync/useCanEdit'
import { useSave } from '../../sync/useSave'

type Props = {
    /** The user's own among the cases listed, and the ticked ones among those. */
    own: readonly Case[]
    selected: readonly Case[]
    onTickOnly: (ids: readonly string[]) => void
    onDone: () => void
}

/** Shares the selected cases, or makes them private. */
export function ShareBar({ own, selected, onTickOnly, onDone }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const canEdit = useCanEdit()
    const { save } = useSave()
    const all = selected.length === own.length
    const toBecome = (visibility: Visibility): string[] =>
        selected.flatMap((matter) => (matter.visibility === visibility ? [] : matter.id))
    const write = async (visibility: Visibility): Promise<void> => {
        const caseIds = toBecome(visibility)
        const done = t(`cases.madeMany.${visibility}`, { count: caseIds.length })
        if (await save(() => diary.perform(shareCases, { caseIds, visibility }), done)) onDone()
    }
    const share = async (): Promise<void> => {
        const agreed = await ask({
            title: t('cases.shareManyTitle', { count: toBecome('firm').length }),
            message: t('cases.sharingNote'),
            choices: [{ id: 'share', label: t('cases.share') }],
        })
        if (agreed) await write('firm')
    }
    return (
        <ButtonBar
            actions={[
                {
                    label: t(all ? 'lists.selectNone' : 'lists.selectAll'),
                    onPress: () => onTickOnly(all ? [] : own.map(({ id }) => id)),
                },
                { label: t('cases.shareMany'), disabled: !canEdit || toBecome('firm').length === 0, onPress: share },
                {
                    label: t('cases.unshareMany'),
                    disabled: toBecome('private').length === 0,
                    onPress: () => write('private'),
                },
            ]}
        />
    )
}
