import type { DayEntry } from '@advocate-diary/domain/dayList'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { corner, size, space } from '@/src/constants/metrics'
import { AppText } from '@/src/modules/kit/AppText'
import { spokenFacts } from '@/src/modules/kit/facts'
import { RowMark } from '@/src/modules/kit/RowMark'
import { Tappable } from '@/src/modules/kit/Tappable'

type Props = { entries: DayEntry[]; ticked: ReadonlySet<string>; onToggle: (hearingId: string) => void }

/** Offers the same outcome to the cases that travel with this one. It sits by Save, where it is seen unscrolled. */
export function Companions({ entries, ticked, onToggle }: Props): ReactNode {
    const { t } = useTranslation()
    return (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
            {entries.map(({ hearing, matter: { caseNumber, title } }) => (
                <Tappable
                    key={hearing.id}
                    role="checkbox"
                    name={spokenFacts(t('hearings.sameFor', { caseNumber }), title)}
                    checked={ticked.has(hearing.id)}
                    onPress={() => onToggle(hearing.id)}
                    style={styles.row}
                >
                    <RowMark mark="checkbox" checked={ticked.has(hearing.id)} />
                    <View style={styles.words}>
                        <AppText variant="label">{t('hearings.sameFor', { caseNumber })}</AppText>
                        <AppText variant="caption" tone="secondary" numberOfLines={1}>
                            {title}
                        </AppText>
                    </View>
                </Tappable>
            ))}
        </ScrollView>
    )
}

const styles = StyleSheet.create({
    // Half a row shows that there are more.
    list: { flexGrow: 2, flexBasis: 220, maxHeight: 2.5 * size.target },
    row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: corner.control },
    words: { flex: 1 },
})
