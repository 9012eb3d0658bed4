import { addDays } from '@advocate-diary/domain/dates/days'
import { longDate, shortDate } from '@advocate-diary/domain/dates/display'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { MonthGrid } from '@/src/modules/dates/MonthGrid'
import { PlainIconButton } from '@/src/modules/dates/plain/PlainIconButton'
import { useCramped } from '@/src/modules/dates/useCramped'
import { useShownOwner } from '@/src/modules/firm/WholeFirm'
import { ActionButton } from '@/src/modules/kit/ActionButton'
import { AppText } from '@/src/modules/kit/AppText'
import { Icon } from '@/src/modules/kit/Icon'
import { Panel } from '@/src/modules/kit/Panel'
import { Pill } from '@/src/modules/kit/Pill'
import { Tappable } from '@/src/modules/kit/Tappable'
import { useWide } from '@/src/modules/kit/useWide'
import { SyncChip } from '@/src/modules/sync/SyncChip'

type Props = {
    date: string
    today: string
    onChange: (date: string) => void
    /** Undefined on a day that has nothing to hide. */
    remaining: boolean | undefined
    onRemaining: (remaining: boolean) => void
}

/** The arrows come first, so that they stay under the finger as the date's width changes. The date gives way to the rest. */
export function DayBar({ date, today, onChange, remaining, onRemaining }: Props): ReactNode {
    const { t } = useTranslation()
    const wide = useWide()
    const cramped = useCramped()
    const ownerId = useShownOwner()
    const words = wide ? longDate(date) : shortDate(date, today)
    const [picking, setPicking] = useState(false)
    return (
        <View style={[styles.bar, cramped && styles.wraps]}>
            <PlainIconButton
                icon="chevron-left"
                name={t('hearings.previousDay')}
                onPress={() => onChange(addDays(date, -1))}
            />
            <PlainIconButton
                icon="chevron-right"
                name={t('hearings.nextDay')}
                onPress={() => onChange(addDays(date, 1))}
            />
            <Tappable
                role="button"
                name={`${t('hearings.chooseDay')}, ${words}`}
                onPress={() => setPicking(true)}
                style={styles.date}
            >
                <AppText
                    variant={wide ? 'heading' : 'body'}
                    bold
                    numberOfLines={2}
                    aria-live="polite"
                    style={styles.words}
                >
                    {words}
                </AppText>
                {(wide || date === today || remaining === undefined) && <Icon name="angle-down" />}
            </Tappable>
            <View style={[styles.end, cramped && styles.wraps]}>
                <SyncChip narrow={!wide} countOnly={date !== today} />
                {remaining !== undefined && (
                    <Pill
                        label={t('hearings.remaining')}
                        selected={remaining}
                        onPress={() => onRemaining(!remaining)}
                    />
                )}
                {date !== today && (
                    <ActionButton
                        kind="text"
                        label={t('hearings.today')}
                        name={t('hearings.backToToday')}
                        onPress={() => onChange(today)}
                        style={styles.today}
                    />
                )}
            </View>
            {picking && (
                <Panel title={t('hearings.chooseDay')} onClose={() => setPicking(false)}>
                    <MonthGrid
                        value={date}
                        ownerId={ownerId}
                        onChoose={(chosen) => {
                            setPicking(false)
                            onChange(chosen)
                        }}
                    />
                </Panel>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', marginLeft: -space.sm },
    date: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        borderRadius: corner.control,
    },
    wraps: { flexShrink: 1, flexWrap: 'wrap' },
    words: { flexShrink: 1 },
    today: { paddingHorizontal: space.xs },
    end: {
        marginLeft: 'auto',
        columnGap: space.xs,
        flexDirection: 'row',
        alignItems: 'center',
    },
})
