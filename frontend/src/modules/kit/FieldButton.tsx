import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { AppText } from './AppText'
import { Field, type FieldProps, useInputLook } from './Field'
import { Icon, type IconName } from './Icon'
import { Tappable } from './Tappable'

type Props = FieldProps & {
    value?: string | null
    placeholder?: string
    icon?: IconName
    trailing?: ReactNode
    onPress: () => void
}

/** Looks like an input, and opens a picker or a panel. */
export function FieldButton({
    value,
    placeholder,
    icon = 'angle-down',
    trailing,
    onPress,
    ...field
}: Props): ReactNode {
    const { t } = useTranslation()
    const look = useInputLook(field.error)
    const shown = value || (placeholder ?? t('kit.choose'))
    const name = `${field.label}, ${shown}`
    return (
        <Field {...field}>
            <View style={styles.line}>
                <Tappable role="button" name={name} onPress={onPress} style={[look, styles.button]}>
                    <AppText tone={value ? 'text' : 'secondary'} style={styles.value}>
                        {shown}
                    </AppText>
                    <Icon name={icon} />
                </Tappable>
                {trailing}
            </View>
        </Field>
    )
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row' },
    button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
    value: { flex: 1 },
})
