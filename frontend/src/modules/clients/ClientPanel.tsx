import type { Client } from '@advocate-diary/domain/model'
import { createClient } from '@advocate-diary/domain/operations/clients/createClient'
import { deleteClient, stillLinked } from '@advocate-diary/domain/operations/clients/deleteClient'
import { updateClient } from '@advocate-diary/domain/operations/clients/updateClient'
import { type ComponentProps, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary } from '@/src/data/hooks/useDiary'
import { ActionButton } from '../kit/ActionButton'
import { agreesTo } from '../kit/ask'
import { FormPanel } from '../kit/FormPanel'
import { TextField } from '../kit/TextField'
import { useTouched } from '../kit/useTouched'
import { checkFields } from '../sync/checkFields'
import { performOrRestore } from '../sync/restoring'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'
import { checkPhone } from './checkPhone'
import { PhoneField } from './PhoneField'

type Texts = Record<'name' | 'phone' | 'email' | 'address' | 'notes', string>
type Props = {
    client?: Client
    searched?: string
    onSaved: (id: string) => void
    onClose: () => void
    onDeleted?: () => void
}

/** A new client starts from what was searched for: a name, a phone number or an e-mail address. */
function textsOf(client: Client | undefined, searched: string): Texts {
    const { name = '', phone, email, address, notes = '' } = client ?? {}
    const texts = { name, phone: phone ?? '', email: email ?? '', address: address ?? '', notes }
    const given = searched.includes('@') ? 'email' : /^[\d+()\s-]+$/.test(searched) ? 'phone' : 'name'
    return client ? texts : { ...texts, [given]: searched }
}

/** Adds a client, or edits and deletes one. */
export function ClientPanel({ client, searched = '', onSaved, onClose, onDeleted = onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const editable = useCanEdit()
    const { save, errors, setErrors, busy } = useSave()
    const [id] = useState(() => client?.id ?? diary.newId())
    const { values, changes, set } = useTouched(textsOf(client, searched))
    const edit = (name: keyof Texts, text: string | null): void => {
        set(name, text ?? '')
        setErrors({ ...errors, [name]: '' })
    }
    const field = (name: keyof Texts): ComponentProps<typeof TextField> => ({
        label: t(`clients.${name}`),
        value: values[name],
        error: errors[name],
        editable,
        autoComplete: 'off',
        onChangeText: (text) => edit(name, text),
    })
    const onPress = async (): Promise<void> => {
        const saved = await save(async () => {
            const given = client ? changes : values
            const { phone, problem } = await checkPhone(given.phone, diary.firm.countryCode)
            await checkFields(createClient.input, { ...values, id, phone }, { phone: problem })
            if (!client) return diary.perform(createClient, { ...values, id, phone })
            return performOrRestore(diary, updateClient, { ...changes, id, ...('phone' in changes && { phone }) })
        })
        if (saved) onSaved(id)
    }
    const remove = ({ name }: Client): Promise<boolean> =>
        save(async () => {
            const cases = diary.rows.casesOfClient(id)
            if (cases.length > 0) throw stillLinked(cases)
            const question = { title: t('clients.deleteTitle', { name }), message: t('clients.deleteMessage') }
            if (!(await agreesTo(t('clients.delete'), question))) return
            await diary.perform(deleteClient, { id })
            onDeleted()
        })
    const submit = { label: t(client ? 'clients.save' : 'clients.add'), disabled: !editable, onPress }
    return (
        <FormPanel
            title={t(client ? 'clients.client' : 'clients.new')}
            dirty={Object.keys(changes).length > 0}
            {...{ submit, busy, onClose }}
        >
            <TextField
                {...field('name')}
                autoFocus={!client && !values.name}
                autoCapitalize="words"
                onSubmitEditing={onPress}
            />
            <PhoneField
                label={t('clients.phone')}
                value={values.phone}
                error={errors.phone}
                editable={editable}
                autoFocus={searched !== '' && searched === values.name}
                onChange={(text) => edit('phone', text)}
                onSubmitEditing={onPress}
            />
            <TextField
                {...field('email')}
                keyboardType="email-address"
                autoCapitalize="none"
                autoCorrect={false}
                onSubmitEditing={onPress}
            />
            <TextField {...field('address')} multiline />
            <TextField {...field('notes')} multiline />
            {client && (
                <ActionButton
                    kind="danger"
                    label={t('clients.delete')}
                    disabled={!editable}
                    onPress={() => remove(client)}
                />
            )}
        </FormPanel>
    )
}
