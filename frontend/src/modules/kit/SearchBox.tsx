import type { ReactNode, Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native'
import { size, space } from '@/src/constants/metrics'
import { useInputLook } from './Field'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { TextBox } from './TextBox'

type Props = Omit<TextInputProps, 'style'> & {
    label: string
    value: string
    onChangeText: (text: string) => void
    ref?: Ref<TextInput>
}

export function SearchBox({ label, ...input }: Props): ReactNode {
    const { t } = useTranslation()
    const { paddingHorizontal, ...look } = useInputLook()
    return (
        <View style={styles.box}>
            <TextBox
                role="searchbox"
                aria-label={label}
                placeholder={label}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                {...input}
                style={{
                    ...look,
                    paddingLeft: size.target,
                    paddingRight: input.value ? size.target : paddingHorizontal,
                }}
            />
            <View style={styles.lens}>
                <Icon name="search" size={16} />
            </View>
            {input.value !== '' && (
                <View style={styles.clear}>
                    <IconButton
                        icon="times-circle"
                        tone="secondary"
                        name={t('kit.clearSearch')}
                        onPress={() => input.onChangeText('')}
                    />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    box: { justifyContent: 'center' },
    lens: { position: 'absolute', left: space.gutter, pointerEvents: 'none' },
    clear: { position: 'absolute', right: 0 },
})
