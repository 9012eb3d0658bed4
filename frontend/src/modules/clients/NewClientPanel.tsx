import { createClient } from '@advocate-diary/domain/operations/clients/createClient'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks'
import { ActionButton } from '../kit/ActionButton'
import { Panel } from '../kit/Panel'
import { TextField } from '../kit/TextField'
import { useSave } from '../sync/useSave'
import { checkFields, checkPhone } from './checkFields'
import { PhoneField } from './PhoneField'

type Props = { searched: string; onAdded: (id: string) => void; onClose: () => void }

/** Adds a client, starting from what was searched for: a name, a phone number or an address. */
export function NewClientPanel({ searched, onAdded, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, errors, setErrors, busy } = useSave()
    const given = searched.includes('@') ? 'email' : /^[\d+()\s-]+$/.test(searched) ? 'phone' : 'name'
    const [values, setValues] = useState({ name: '', phone: '', email: '', [given]: searched })
    const [dirty, setDirty] = useState(false)
    const edit = (field: 'name' | 'phone' | 'email') => (text: string | null) => {
        setValues({ ...values, [field]: text ?? '' })
        setErrors({ ...errors, [field]: '' })
        setDirty(true)
    }
    const add = async (): Promise<void> => {
        const id = diary.newId()
        const added = await save(async () => {
            const { phone, problem } = await checkPhone(values.phone, diary.firm.countryCode)
            const client = { ...values, id, phone }
            await checkFields(createClient.input, client, { phone: problem })
            await diary.perform(createClient, client)
        })
        if (added) onAdded(id)
    }
    return (
        <Panel
            title={t('clients.new')}
            dirty={dirty}
            onClose={onClose}
            footer={<ActionButton label={t('clients.add')} busy={busy} onPress={add} />}
        >
            <TextField
                label={t('clients.name')}
                value={values.name}
                error={errors.name}
                autoFocus={!values.name}
                autoCapitalize="words"
                autoComplete="off"
                onChangeText={edit('name')}
                onSubmitEditing={add}
            />
            <PhoneField
                label={t('clients.phone')}
                value={values.phone}
                error={errors.phone}
                autoFocus={given === 'name' && !!searched}
                onChange={edit('phone')}
                onSubmitEditing={add}
            />
            <TextField
                label={t('clients.email')}
                value={values.email}
                error={errors.email}
                keyboardType="email-address"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                onChangeText={edit('email')}
                onSubmitEditing={add}
            />
        </Panel>
    )
}
