import { shortDate } from '@advocate-diary/domain/dates/display'
import { hearingsListedOn } from '@advocate-diary/domain/dayList'
import { tentativeHearings } from '@advocate-diary/domain/hearings/listed'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { DAY_ROWS } from '@/src/modules/dates/dayRows'
import { useShownOwner } from '@/src/modules/firm/WholeFirm'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { EmptyLine } from '@/src/modules/kit/EmptyLine'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'

function nextListedDay({ rows }: Diary, after: string, ownerId: string | null): string | undefined {
    const later = new Set(
        [...rows.scheduledHearings(), ...tentativeHearings(rows)].flatMap(({ date }) => (date > after ? [date] : [])),
    )
    return [...later].sort().find((date) => hearingsListedOn(rows, date, ownerId).length > 0)
}

type Props = { date: string; today: string; onGo: (date: string) => void }

export function EmptyDay({ date, today, onGo }: Props): ReactNode {
    const { t } = useTranslation()
    const next = useRows(DAY_ROWS, nextListedDay, date, useShownOwner())
    const canEdit = useCanEdit()
    return (
        <>
            <EmptyLine
                message={
                    date === today ? t('hearings.noneToday') : t('hearings.noneOn', { date: shortDate(date, today) })
                }
                action={
                    next
                        ? {
                              label: t('hearings.nextListed', { date: shortDate(next, today) }),
                              onPress: () => onGo(next),
                          }
                        : { label: t('hearings.addCase'), disabled: !canEdit, onPress: () => router.push('/cases/new') }
                }
            />
            {!next && (
                <ActionButton
                    kind="plain"
                    label={t('hearings.importCases')}
                    disabled={!canEdit}
                    onPress={() => router.push('/cases/import')}
                    style={styles.second}
                />
            )}
        </>
    )
}

const styles = StyleSheet.create({ second: { alignSelf: 'center', marginTop: -space.xxl, marginBottom: space.xl } })
