import { type ReactNode, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { corner, space } from '@/src/constants/metrics'
import { ActionButton } from './ActionButton'
import { AppText } from './AppText'
import { usePalette } from './appearance'
import { asking } from './ask'
import { Overlay } from './Overlay'

/** Draws the dialog for `ask`. */
export function QuestionHost(): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const question = useSyncExternalStore(asking.subscribe, asking.get).open
    if (!question) return null
    const cancel = (): void => question.answer(null)
    return (
        <Overlay name={question.title} onClose={cancel} style={styles.centre}>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                style={[styles.dialog, { backgroundColor: palette.surface }]}
                contentContainerStyle={styles.content}
            >
                <AppText role="heading" aria-level={2} variant="heading">
                    {question.title}
                </AppText>
                {!!question.message && <AppText tone="secondary">{question.message}</AppText>}
                <View style={styles.answers}>
                    <ActionButton kind="plain" label={question.cancelLabel ?? t('kit.cancel')} onPress={cancel} />
                    {question.choices
                        .map(({ id, label, danger }, index) => (
                            <ActionButton
                                key={id}
                                kind={danger ? 'danger' : index === 0 ? 'accent' : 'plain'}
                                label={label}
                                onPress={() => question.answer(id)}
                            />
                        ))
                        .reverse()}
                </View>
            </ScrollView>
        </Overlay>
    )
}

const styles = StyleSheet.create({
    centre: { alignItems: 'center', justifyContent: 'center', padding: space.section },
    dialog: { flexGrow: 0, width: '100%', maxWidth: 380, borderRadius: corner.panel },
    content: { gap: space.sm, padding: space.section },
    // Cancel is drawn last but comes first for the keyboard, so a stray Enter destroys nothing.
    answers: { flexDirection: 'column-reverse', gap: space.sm, paddingTop: space.md },
})
