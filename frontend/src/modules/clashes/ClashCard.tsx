import { shortDate } from '@advocate-diary/domain/dates/display'
import { resolveClash } from '@advocate-diary/domain/operations/clashes/resolveClash'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { joinFacts, spokenFacts } from '@/src/modules/kit/facts'
import { Group } from '@/src/modules/kit/Group'
import { Row } from '@/src/modules/kit/Row'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'
import { useSave } from '@/src/modules/sync/useSave'
import type { Side, Sides } from './sides'

/** Shows both sides of a clash, and keeps the one that the user chooses. */
export function ClashCard({ sides }: { sides: Sides }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const disabled = !useCanEdit() || busy
    const { clash, matter, kind, heardOn } = sides
    const choose = (keep: 'diary' | 'clash' | 'both'): Promise<boolean> =>
        save(
            () => diary.perform(resolveClash, { id: clash.id, keep }),
            t('clashes.resolved', { caseNumber: matter.caseNumber }),
        )
    const row = (keep: 'diary' | 'clash', { result, notes }: Side, source: string): ReactNode => (
        <Row
            label={result || notes || t('clashes.noNotes')}
            detail={source}
            trailing={
                (keep === 'diary' || sides.canReplace) && (
                    <ActionButton
                        kind="text"
                        label={t('clashes.keep')}
                        name={spokenFacts(t('clashes.keep'), result || source, matter.caseNumber)}
                        disabled={disabled}
                        onPress={() => choose(keep)}
                    />
                )
            }
        >
            {!!result && !!notes && <AppText variant="detail">{notes}</AppText>}
        </Row>
    )
    const revives = matter.deletedAt ? 'clashes.restores' : matter.status !== 'open' && 'clashes.reopens'
    const both = t(kind === 'ending' ? 'clashes.keepBothNotes' : 'clashes.keepBoth')
    return (
        <Group
            heading={joinFacts(
                t(`clashes.heading.${kind}`),
                heardOn && t('clashes.heardOn', { date: shortDate(heardOn) }),
            )}
            footnote={kind === 'date' ? t(revives || 'clashes.bothListed') : undefined}
        >
            <Row
                icon="exclamation-triangle"
                tone="warning"
                label={matter.caseNumber}
                detail={matter.title}
                mark="chevron"
                onPress={() => router.push(`/cases/${matter.id}`)}
            />
            {row('diary', sides.diary, t('clashes.inDiary'))}
            {row('clash', sides.other, t(clash.imported ? 'clashes.fromFile' : 'clashes.fromEdit'))}
            {sides.canKeepBoth && (
                <Row
                    tone="accent"
                    label={both}
                    name={spokenFacts(both, matter.caseNumber)}
                    disabled={disabled}
                    onPress={() => choose('both')}
                />
            )}
        </Group>
    )
}
