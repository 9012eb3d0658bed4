import type { Hearing } from '@advocate-diary/domain/model'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, TextInput } from 'react-native'
import { corner, size, textStyles } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { usePalette } from '@/src/modules/kit/appearance'
import { selectOnFocus } from '@/src/modules/kit/selectOnFocus'
import { useSave } from '@/src/modules/sync/useSave'
import type { DayKeys } from './useDayKeys'

const STEPS: Record<string, 1 | -1 | undefined> = { ArrowDown: 1, ArrowUp: -1 }

type Props = { hearing: Hearing; caseNumber: string; editable: boolean; keys: DayKeys }

/** A hearing's number in the court's own list, edited in place and saved on leaving it. */
export function ItemNumber({ hearing, caseNumber, editable, keys }: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const diary = useDiary()
    const { save } = useSave()
    const [typed, setTyped] = useState<string | null>(null)
    const [failed, setFailed] = useState(false)
    const stored = hearing.itemNumber ?? ''
    const text = typed ?? stored

    const store = async (): Promise<void> => {
        if (typed === null) return
        const saved =
            typed.trim() === stored ||
            (await save(() => diary.perform(updateHearing, { id: hearing.id, itemNumber: typed })))
        setFailed(!saved)
        if (saved) setTyped((now) => (now === typed ? null : now))
    }
    // Changing the day removes the field without blurring it.
    const storeOnLeaving = useEffectEvent(store)
    useEffect(() => () => void storeOnLeaving(), [])

    return (
        <TextInput
            ref={(input) => keys.itemRef(hearing.id, editable ? input : null)}
            aria-label={t('hearings.itemNumber', { caseNumber })}
            aria-invalid={failed}
            value={text}
            readOnly={!editable}
            placeholder={t('hearings.itemPlaceholder')}
            placeholderTextColor={palette.secondary}
            keyboardType="numbers-and-punctuation"
            enterKeyHint="next"
            autoComplete="off"
            autoCorrect={false}
            maxFontSizeMultiplier={1.3}
            {...selectOnFocus(keys.holdOrder)}
            blurOnSubmit={false}
            onChangeText={setTyped}
            onBlur={() => {
                keys.releaseOrder()
                void store()
            }}
            onSubmitEditing={() => keys.stepItem(hearing.id, 1) || Keyboard.dismiss()}
            onKeyPress={(event) => {
                const step = STEPS[event.nativeEvent.key]
                if (step && keys.stepItem(hearing.id, step)) event.preventDefault()
            }}
            style={[
                styles.input,
                text && text.length <= 3 ? styles.large : styles.small,
                {
                    color: palette.text,
                    backgroundColor: palette.fill,
                    borderColor: failed ? palette.error : 'transparent',
                },
            ]}
        />
    )
}

const styles = StyleSheet.create({
    input: {
        width: size.target,
        height: size.target,
        padding: 0,
        borderWidth: 1,
        borderRadius: corner.control,
        textAlign: 'center',
        fontVariant: ['tabular-nums'],
    },
    large: { fontSize: textStyles.heading.fontSize, fontWeight: textStyles.heading.fontWeight },
    small: { fontSize: textStyles.caption.fontSize },
})
