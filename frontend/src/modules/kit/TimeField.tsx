import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import moment from 'moment'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { ActionButton } from './ActionButton'
import { FieldButton } from './FieldButton'
import { IconButton } from './IconButton'
import { Panel } from './Panel'
import type { TimeFieldProps } from './timeFieldProps'

export function TimeField({ value, onChange, clearable, ...field }: TimeFieldProps): ReactNode {
    const { t } = useTranslation()
    const [picking, setPicking] = useState<Date | null>(null)
    const close = (): void => setPicking(null)
    const accept = (time: Date): void => {
        close()
        onChange(moment(time).format('HH:mm'))
    }
    const open = (): void => {
        // A fixed day, so that a change of clocks today cannot shift the time.
        const start = moment(`2001-01-15T${value ?? '10:00'}`).toDate()
        // As a component, Android's dialog would go back to its first time whenever the screen drew again.
        if (Platform.OS === 'ios') setPicking(start)
        else DateTimePickerAndroid.open({ mode: 'time', value: start, onValueChange: (_, time) => accept(time) })
    }
    const clear = clearable && !!value && !field.disabled && (
        <IconButton icon="times-circle" tone="secondary" name={t('kit.clearTime')} onPress={() => onChange(null)} />
    )
    return (
        <View>
            <FieldButton {...field} value={value} icon="clock-o" trailing={clear} onPress={open} />
            {picking && (
                <Panel
                    title={field.label}
                    onClose={close}
                    footer={<ActionButton label={t('kit.done')} onPress={() => accept(picking)} />}
                >
                    <DateTimePicker
                        mode="time"
                        display="spinner"
                        value={picking}
                        onValueChange={(_, time) => setPicking(time)}
                    />
                </Panel>
            )}
        </View>
    )
}
