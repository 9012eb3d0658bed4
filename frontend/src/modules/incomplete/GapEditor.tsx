import type { Gap } from '@advocate-diary/domain/caseRules'
import type { Case } from '@advocate-diary/domain/model'
import { updateCase } from '@advocate-diary/domain/operations/cases/updateCase'
import { createHearing } from '@advocate-diary/domain/operations/hearings/createHearing'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { askAboutDate } from '../dates/askAboutDate'
import { HearingDateField } from '../dates/HearingDateField'
import { ActionButton } from '../kit/ActionButton'
import { useSave } from '../sync/useSave'
import { DetailField } from './DetailField'
import { useBrowsing } from './useBrowsing'

/** The field that fills one gap of a case. A choice saves at once; typing saves on Enter or Save. */
export function GapEditor({ matter, gap }: { matter: Case; gap: Gap }): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const [{ value, inferred }, setHeld] = useState({ value: null as string | null, inferred: false })
    const [problem, setProblem] = useState<string | null>(null)
    const [hearingId] = useState(() => diary.newId())
    const { id, caseNumber } = matter
    const label = t(`incomplete.gap.${gap}`)
    const error = Object.values(errors)[0]

    const fill = async (given: string | null): Promise<void> => {
        if (!given?.trim()) return setErrors(problem ? { problem } : {})
        const saved = t('incomplete.saved', { caseNumber, label })
        if (gap !== 'nextHearing') await save(() => diary.perform(updateCase, { id, [gap]: given }), saved)
        else if (await askAboutDate(diary, { date: given, inferred, caseId: id })) {
            await save(() => diary.perform(createHearing, { id: hearingId, caseId: id, date: given }), saved)
        }
    }
    const hold = (given: string | null, guessed = false): void => setHeld({ value: given, inferred: guessed })
    const onSubmit = (): Promise<void> => fill(value)
    const { isBrowsing, keys } = useBrowsing(value ? onSubmit : undefined)
    return (
        <View {...keys} style={styles.editor}>
            {gap === 'nextHearing' ? (
                <HearingDateField
                    {...{ label, value, error, onSubmit }}
                    caseId={id}
                    courtId={matter.courtId}
                    onChange={hold}
                    onProblem={setProblem}
                />
            ) : (
                <DetailField
                    {...{ matter, value, error, onSubmit }}
                    detail={gap}
                    onChange={(given) =>
                        gap === 'opposingLawyerName' || !given || isBrowsing() ? hold(given) : fill(given)
                    }
                />
            )}
            {!!value && (
                <ActionButton
                    label={t('incomplete.save')}
                    name={`${t('incomplete.save')} ${label}`}
                    busy={busy}
                    onPress={onSubmit}
                />
            )}
        </View>
    )
}

const styles = StyleSheet.create({ editor: { gap: space.sm } })
