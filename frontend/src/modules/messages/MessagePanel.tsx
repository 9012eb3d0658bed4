import { addressOf, CHANNELS, type Channel, LONGEST_SMS, smsLength } from '@advocate-diary/domain/messages'
import type { Case, Client, Entity } from '@advocate-diary/domain/model'
import { Refusal } from '@advocate-diary/domain/refusal'
import { type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { useSpacedPhone } from '../clients/useSpacedPhone'
import { ActionButton } from '../kit/ActionButton'
import { AppText } from '../kit/AppText'
import { askToDiscard } from '../kit/ask'
import { Banner } from '../kit/Banner'
import { Panel } from '../kit/Panel'
import { Pill, PillRow } from '../kit/Pill'
import { Segments } from '../kit/Segments'
import { TextField } from '../kit/TextField'
import { useSave } from '../sync/useSave'
import { OwnAppButtons } from './OwnAppButtons'
import { listingNow } from './outdated'
import { reportResult, sendMessage, syncFirst } from './sending'
import { type Template, templatesFor } from './templates'

type Props = { matter: Case; client: Client; onClose: () => void }

const TOLD_OF: Entity[] = ['hearings', 'listItems', 'members', 'settings', 'feeAgreements', 'feePayments']

export function MessagePanel({ matter, client, onClose }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const templates = useRows(TOLD_OF, templatesFor, matter, client.name, today)
    const [channel, setChannel] = useState<Channel>(client.email && !client.phone ? 'email' : 'sms')
    const [started, setStarted] = useState(templates[0]?.text ?? '')
    const [body, setBody] = useState(started)
    const { save, errors, setErrors, busy } = useSave()
    // Every try of one draft has the same id, so a lost reply never sends twice.
    const draftId = useRef<string>(undefined)
    const seenListing = useRef(listingNow(diary, matter.id, today))
    const draft = { caseId: matter.id, clientId: client.id, channel, body: body.trim() }
    const to = addressOf(client, channel)
    const spaced = useSpacedPhone()
    const shownTo = channel === 'sms' ? spaced(to) : to
    const edited = !!body.trim() && body !== started
    const counted = { length: smsLength(body), most: LONGEST_SMS }
    const tooLong = channel === 'sms' && counted.length > LONGEST_SMS
    const problem = to ? (errors.to ?? errors.clientId ?? errors.caseId) : t(`messages.noAddress.${channel}`)

    const write = (text: string): void => {
        setBody(text)
        setErrors({})
    }
    const startFrom = async ({ text }: Template): Promise<void> => {
        if (edited && !(await askToDiscard())) return
        seenListing.current = listingNow(diary, matter.id, today)
        setStarted(text)
        write(text)
    }
    /** Refuses once if the next hearing has changed since the text was begun. */
    const checkListing = (): void => {
        const listing = listingNow(diary, matter.id, today)
        if (listing === seenListing.current) return
        seenListing.current = listing
        throw new Refusal(409, 'date_changed', t('messages.changed.meanwhile'))
    }
    const send = async (): Promise<void> => {
        draftId.current ??= diary.newId()
        const outgoing = { ...draft, id: draftId.current }
        await syncFirst(diary, outgoing)
        checkListing()
        const message = await sendMessage(diary, outgoing)
        if (message.body !== draft.body || message.channel !== channel) {
            draftId.current = undefined
            throw new Refusal(409, 'earlier_try', t('messages.earlierTry'))
        }
        onClose()
        reportResult(message)
    }
    return (
        <Panel
            title={t('messages.compose')}
            subtitle={matter.caseNumber}
            dirty={edited}
            onClose={onClose}
            footer={
                <>
                    <OwnAppButtons
                        draft={draft}
                        to={to}
                        disabled={busy || !draft.body}
                        check={checkListing}
                        onOpened={onClose}
                    />
                    <ActionButton
                        label={t('messages.send')}
                        busy={busy}
                        disabled={!to || !body.trim() || tooLong}
                        onPress={() => save(send)}
                    />
                </>
            }
        >
            <Segments
                label={t('messages.channel')}
                choices={CHANNELS.map((id) => ({ id, label: t(`messages.channel.${id}`) }))}
                value={channel}
                onChange={setChannel}
            />
            {!!to && <AppText tone="secondary">{t('messages.to', { name: client.name, to: shownTo })}</AppText>}
            {!!problem && <Banner tone={to ? 'error' : 'warning'} message={problem} />}
            {templates.length > 0 && (
                <PillRow>
                    {templates.map((template) => (
                        <Pill
                            key={template.id}
                            label={t(`messages.template.${template.id}`)}
                            selected={template.text === body}
                            onPress={() => startFrom(template)}
                        />
                    ))}
                </PillRow>
            )}
            <TextField
                multiline
                label={t('messages.body')}
                value={body}
                editable={!busy}
                hint={channel === 'sms' ? t('messages.length', counted) : t('messages.replies')}
                error={tooLong ? t('messages.tooLong', counted) : errors.body}
                style={styles.body}
                onChangeText={write}
            />
        </Panel>
    )
}

const styles = StyleSheet.create({
    body: { minHeight: 168 },
})
