import type { ListDraft, ListKind } from '@advocate-diary/domain/model'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { EmptyLine } from '../../kit/EmptyLine'
import { joinFacts } from '../../kit/facts'
import { Panel } from '../../kit/Panel'
import { Row } from '../../kit/Row'
import { Spinner } from '../../kit/Spinner'
import { AddFooter } from '../setup/AddFooter'
import { standingOf } from '../setup/standingOf'
import { useAddDrafts } from '../setup/useAddDrafts'
import { judgeOf, LISTS } from './prepared'

function useStarterDrafts(kind: ListKind): ListDraft[] | 'loading' | 'failed' {
    const country = useDiaryValue((_state, diary) => diary.firm.countryCode)
    const [drafts, setDrafts] = useState<ListDraft[] | 'loading' | 'failed'>('loading')
    useEffect(() => {
        import('@advocate-diary/domain/lists/starter').then(
            ({ starterItems }) => setDrafts(starterItems(country, kind)),
            () => setDrafts('failed'),
        )
    }, [country, kind])
    return drafts
}

export function StarterPanel({ kind, onClose }: { kind: ListKind; onClose: () => void }): ReactNode {
    const { t } = useTranslation()
    const drafts = useStarterDrafts(kind)
    const judge = useRows(LISTS, judgeOf, kind)
    const { add, ...adding } = useAddDrafts(kind, onClose)
    const [ticks, setTicks] = useState<Partial<Record<string, boolean>>>({})
    const rows = (Array.isArray(drafts) ? drafts : []).map((draft) => {
        const found = judge(draft.label)
        // Courts are local, so none is ticked for the user.
        const ticked = ticks[draft.label] ?? (kind !== 'court' && found.verdict === 'new')
        return { draft, found, listed: found.verdict === 'same', ticked }
    })
    const chosen = rows.filter(({ listed, ticked }) => ticked && !listed).map(({ draft }) => draft)
    return (
        <Panel
            fill
            title={t(`listField.starter.${kind}`)}
            subtitle={t(kind === 'court' ? 'listField.starterCourtsNote' : 'listField.starterNote')}
            onClose={onClose}
            footer={<AddFooter {...adding} count={chosen.length} onPress={() => add(chosen)} />}
        >
            {drafts === 'loading' && <Spinner />}
            {drafts === 'failed' && <EmptyLine message={t('listField.notLoaded')} />}
            <ScrollView>
                {rows.map(({ draft, found, listed, ticked }) => (
                    <Row
                        key={draft.label}
                        mark="checkbox"
                        label={draft.label}
                        detail={joinFacts(draft.code, standingOf(found))}
                        checked={listed || ticked}
                        disabled={listed}
                        onPress={() => setTicks({ ...ticks, [draft.label]: !ticked })}
                    />
                ))}
            </ScrollView>
        </Panel>
    )
}
