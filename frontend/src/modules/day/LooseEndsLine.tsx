import { looseEndsOf } from '@advocate-diary/domain/hearings/listed'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useRows } from '@/src/data/hooks/useDiary'
import { DAY_ROWS } from '@/src/modules/dates/dayRows'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { Icon } from '@/src/modules/kit/Icon'
import { Tappable } from '@/src/modules/kit/Tappable'

type Counts = Record<'unrecorded' | 'dates' | 'edits' | 'reports' | 'unattended', number>

function countLooseEnds({ rows, userId }: Diary, today: string): Counts {
    const { unrecorded, clashes, reports, unattended } = looseEndsOf(rows, userId, today)
    const dates = clashes.filter(({ date, ending }) => date || ending).length
    return {
        unrecorded: unrecorded.length,
        dates,
        edits: clashes.length - dates,
        reports: reports.length,
        unattended: unattended.length,
    }
}

/** Today's first line, while any date may have been forgotten. It leads to where each is mended. */
export function LooseEndsLine({ today }: { today: string }): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const counts = useRows(DAY_ROWS, countLooseEnds, today)
    const parts = Object.entries(counts).flatMap(([kind, count]) =>
        count > 0 ? [t(`hearings.loose.${kind}`, { count })] : [],
    )
    if (parts.length === 0) return null
    const open = (): void => router.push(parts.length === 1 && counts.unrecorded > 0 ? '/incomplete' : '/attention')
    return (
        <Tappable
            role="button"
            name={parts.join(', ')}
            onPress={open}
            style={[styles.line, { backgroundColor: palette.holiday }]}
        >
            <Icon name="exclamation-triangle" size={16} tone="text" />
            <AppText variant="label" bold style={styles.words}>
                {parts.join(', ')}
            </AppText>
            <Icon name="angle-right" tone="text" />
        </Tappable>
    )
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.md,
        borderRadius: corner.control,
    },
    words: { flex: 1 },
})
