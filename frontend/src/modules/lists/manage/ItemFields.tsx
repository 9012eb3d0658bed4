import type { ListItem } from '@advocate-diary/domain/model'
import { type ComponentProps, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiary } from '@/src/data/hooks/useDiary'
import { Pill, PillRow } from '../../kit/Pill'
import { TextField } from '../../kit/TextField'
import { ComplexField } from '../field/ComplexField'
import { groupsFor, type ItemTexts } from './itemForm'

const OFFERED_GROUPS = 8

type Props = {
    item: ListItem
    texts: ItemTexts
    errors: Record<string, string>
    editable: boolean
    onChange: (texts: ItemTexts) => void
    onSubmit: () => void
}

export function ItemFields({ item, texts, errors, editable, onChange, onSubmit }: Props): ReactNode {
    const { t } = useTranslation()
    const { rows } = useDiary()
    const [groups] = useState(() => groupsFor(rows, item).slice(0, OFFERED_GROUPS))
    const field = (name: keyof ItemTexts): ComponentProps<typeof TextField> => ({
        label: t(`lists.${name}`),
        value: texts[name],
        // One alias's fault comes as `aliases.2`.
        error: Object.entries(errors).find(([path]) => path.split('.')[0] === name)?.[1],
        readOnly: !editable,
        onChangeText: (text) => onChange({ ...texts, [name]: text }),
    })
    return (
        <>
            <TextField {...field('label')} onSubmitEditing={onSubmit} />
            {item.kind === 'court' && (
                <ComplexField
                    value={texts.complexId}
                    error={errors.complexId}
                    onChange={(id) => editable && onChange({ ...texts, complexId: id ?? '' })}
                />
            )}
            <View>
                <View style={styles.pair}>
                    <View style={styles.half}>
                        <TextField {...field('group')} onSubmitEditing={onSubmit} />
                    </View>
                    <View style={styles.half}>
                        <TextField {...field('code')} autoCorrect={false} onSubmitEditing={onSubmit} />
                    </View>
                </View>
                {editable && !item.group && groups.length > 0 && (
                    <PillRow scroll>
                        {groups.map((group) => (
                            <Pill
                                key={group}
                                label={group}
                                name={t('lists.useGroup', { group })}
                                selected={group === texts.group}
                                onPress={() => onChange({ ...texts, group })}
                            />
                        ))}
                    </PillRow>
                )}
            </View>
            <TextField
                {...field('note')}
                placeholder={item.kind === 'court' ? t('lists.courtNoteHint') : undefined}
                onSubmitEditing={onSubmit}
            />
            <TextField
                {...field('aliases')}
                multiline
                autoCorrect={false}
                hint={t(item.kind === 'complex' ? 'lists.complexAliasesHint' : 'lists.aliasesHint')}
                style={styles.aliases}
            />
        </>
    )
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', gap: space.md },
    half: { flex: 1 },
    aliases: { minHeight: 72 },
})
