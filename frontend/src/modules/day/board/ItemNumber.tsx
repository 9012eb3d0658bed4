import type { Hearing } from '@advocate-diary/domain/model'
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react'
import { StyleSheet, type TextInput } from 'react-native'
import { corner, size, space, textStyles } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { i18n } from '@/src/locales/i18n'
import { PlainInput } from '@/src/modules/dates/plain/plainParts'
import { usePalette } from '@/src/modules/kit/appearance'
import { spokenFacts } from '@/src/modules/kit/facts'
import { reportFailure } from '@/src/modules/sync/useSave'
import { type BoardLayout, DENSE, hasColumns } from './boardControls'
import { keepItemDraft, saveItemNumber } from './itemDrafts'
import type { DayKeys } from './useDayKeys'

const LARGEST_TEXT = 1.3
const LETTER_WIDTH = 8
const COLUMN_WIDTH = 56
const NAME = i18n.t('hearings.itemNumber')
const PLACEHOLDER = i18n.t('hearings.itemPlaceholder')

type Props = { hearing: Hearing; caseNumber: string; editable: boolean; layout: BoardLayout; keys: DayKeys }

/** A hearing's number in the court's own list, edited in place and saved on leaving it. It widens to what it holds. */
export function ItemNumber({ hearing, caseNumber, editable, layout, keys }: Props): ReactNode {
    const palette = usePalette()
    const diary = useDiary()
    const input = useRef<TextInput>(null)
    const [typed, setTyped] = useState<{ hearing: Hearing; text: string; failed?: boolean }>()
    const typedHere = typed?.hearing.id === hearing.id ? typed : undefined
    const text = typedHere?.text ?? hearing.itemNumber ?? ''

    const sent = useRef<typeof typed>(undefined)
    const store = (): void => {
        if (!typed || sent.current === typed) return
        sent.current = typed
        saveItemNumber(diary, typed.hearing, typed.text).then(
            () => setTyped((now) => (now === typed ? undefined : now)),
            (error: unknown) => {
                setTyped((now) => now && { ...now, failed: true })
                reportFailure(error)
            },
        )
    }
    // Changing the day removes the field without blurring it, or gives it to another hearing.
    const leave = useEffectEvent(() => {
        store()
        input.current?.blur()
    })
    const { id, date } = hearing
    useEffect(() => {
        if (!editable) return undefined
        keys.itemRef({ id, date }, input.current)
        return () => {
            keys.itemRef({ id, date }, null)
            leave()
        }
    }, [keys, id, date, editable])

    const needed = text.length * LETTER_WIDTH * (layout === 'stacked' ? LARGEST_TEXT : 1) + space.sm
    return (
        <PlainInput
            ref={input}
            name={spokenFacts(NAME, caseNumber)}
            invalid={!!typedHere?.failed}
            value={text}
            readOnly={!editable}
            placeholder={editable ? PLACEHOLDER : undefined}
            maxFontSizeMultiplier={LARGEST_TEXT}
            onFocus={keys.holdOrder}
            onChangeText={(next) => {
                setTyped({ hearing, text: next })
                keepItemDraft(diary, hearing, next)
            }}
            onBlur={() => {
                keys.releaseOrder()
                store()
            }}
            onStep={(step) => keys.stepItem(id, step)}
            style={[
                styles.input,
                layout === 'dense' && styles.dense,
                text && text.length <= 3 ? styles.large : styles.small,
                {
                    width: Math.max(hasColumns(layout) ? COLUMN_WIDTH : size.target, needed),
                    color: palette.text,
                    backgroundColor: palette.fill,
                },
                typedHere?.failed && { borderColor: palette.error },
            ]}
        />
    )
}

const styles = StyleSheet.create({
    input: {
        height: size.target,
        padding: 0,
        borderWidth: 1,
        borderColor: 'transparent',
        borderRadius: corner.control,
        textAlign: 'center',
        fontVariant: ['tabular-nums'],
    },
    dense: { height: DENSE - space.xs },
    large: { fontSize: textStyles.body.fontSize, fontWeight: textStyles.heading.fontWeight },
    small: { fontSize: textStyles.caption.fontSize },
})
