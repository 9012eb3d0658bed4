import { shortDate } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useDiaryValue } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { i18n } from '@/src/locales/i18n'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo } from '../kit/ask'
import { joinFacts, spokenFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { notify } from '../kit/notify'
import { ProgressBar } from '../kit/ProgressBar'
import { Row } from '../kit/Row'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'
import { type PastImport, recentImports, takeBack } from './imports'
import { useWork, withProgress } from './useWork'

export function summaryOf({ added, changed }: PastImport): string {
    return spokenFacts(
        (added > 0 || changed === 0) && i18n.t('caseImport.added', { count: added, shown: added.toLocaleString('en') }),
        changed > 0 && i18n.t('caseImport.count.changed', { shown: changed.toLocaleString('en') }),
    )
}

export function RecentImports({ onUndone }: { onUndone: () => void }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const share = useWork()
    const idle = share === null
    const loaded = useDiaryValue(({ loading }) => !loading)
    const canEdit = useCanEdit()
    const { save } = useSave()
    const [imports, setImports] = useState<PastImport[]>([])
    useEffect(() => {
        if (idle) recentImports(diary, today).then(setImports, () => setImports([]))
    }, [diary, today, idle])

    const undo = async (past: PastImport): Promise<void> => {
        const question = { title: t('caseImport.undoTitle'), message: t('caseImport.undoMessage') }
        if (!(await agreesTo(t('caseImport.undoImport'), question))) return
        await save(async () => {
            const count = await withProgress((onProgress) => takeBack(diary, past, onProgress))
            notify(t('caseImport.undone', { count }))
            onUndone()
        })
    }
    if (imports.length === 0) return null
    return (
        <>
            {!idle && <ProgressBar label={t('caseImport.saving')} value={share} total={1} />}
            <Group heading={t('caseImport.recent')} footnote={t('caseImport.recentHow')}>
                {imports.map((past) => (
                    <Row
                        key={past.id}
                        label={past.name}
                        detail={joinFacts(shortDate(past.date, today), summaryOf(past))}
                        trailing={
                            <ActionButton
                                kind="text"
                                label={t('sync.undo')}
                                name={spokenFacts(t('sync.undo'), past.name)}
                                disabled={!idle || !loaded || !canEdit}
                                onPress={() => undo(past)}
                            />
                        }
                    />
                ))}
            </Group>
        </>
    )
}
