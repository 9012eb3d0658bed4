import { localDate } from '@advocate-diary/domain/dates/days'
import { shortDate } from '@advocate-diary/domain/dates/display'
import type { Case, Message } from '@advocate-diary/domain/model'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Diary } from '@/src/data/diary'
import { useDiary, useDiaryValue, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { ActionButton } from '../kit/ActionButton'
import { AppText } from '../kit/AppText'
import { ask } from '../kit/ask'
import { joinFacts } from '../kit/facts'
import { Group } from '../kit/Group'
import { Row } from '../kit/Row'
import { useCanEdit } from '../sync/useCanEdit'
import { useSave } from '../sync/useSave'
import { MessagePanel } from './MessagePanel'
import { changeSince } from './outdated'
import { reportResult, retryMessage, statusOf, syncFirst } from './sending'

const FIRST_ROWS = 6

function latestFirst(diary: Diary, caseId: string): Message[] {
    return [...diary.rows.partsOf('messages', caseId)].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
}

type RowProps = { message: Message; disabled: boolean; onRewrite: () => void }

function MessageRow({ message, disabled, onRewrite }: RowProps): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const { save, busy } = useSave()
    const today = useToday()
    const failed = message.state === 'failed'
    const lastTried = shortDate(localDate(Date.parse(message.updatedAt)), today)
    const way = message.to ? t(`messages.channel.${message.channel}`) : t('messages.shareSheet')
    const retry = async (): Promise<void> => {
        await syncFirst(diary, message)
        const change = changeSince(diary, message, today)
        const choices = [
            { id: 'rewrite', label: t('messages.rewrite') },
            { id: 'retry', label: t('messages.retryAnyway') },
        ] as const
        const answer = change ? await ask({ ...change, choices }) : 'retry'
        if (answer === 'rewrite') onRewrite()
        if (answer === 'retry') reportResult(await retryMessage(diary, message))
    }
    return (
        <Row
            label={statusOf(message)}
            tone={failed ? 'error' : 'text'}
            detail={joinFacts(way, message.to, lastTried)}
            trailing={
                failed && (
                    <ActionButton
                        kind="text"
                        label={t('messages.retry')}
                        busy={busy}
                        disabled={disabled}
                        onPress={() => save(retry)}
                    />
                )
            }
        >
            <AppText variant="detail">{message.body}</AppText>
        </Row>
    )
}

/** "Message client" and the case's log. Only the case's owner is shown it. */
export function MessageSection({ matter }: { matter: Case }): ReactNode {
    const { t } = useTranslation()
    const messages = useRows(['messages'], latestFirst, matter.id)
    const client = useDiaryValue((_, diary) => diary.rows.get('clients', matter.clientId ?? ''))
    const canEdit = useCanEdit(matter.ownerId)
    const [composing, setComposing] = useState(false)
    const [all, setAll] = useState(false)
    return (
        <View>
            <Group heading={t('messages.title')} footnote={client ? undefined : t('messages.noClient')}>
                <Row
                    icon="comment-o"
                    tone="accent"
                    label={t('messages.compose')}
                    disabled={!canEdit || !client}
                    onPress={() => setComposing(true)}
                />
                {(all ? messages : messages.slice(0, FIRST_ROWS)).map((message) => (
                    <MessageRow
                        key={message.id}
                        message={message}
                        disabled={!canEdit}
                        onRewrite={() => setComposing(true)}
                    />
                ))}
                {messages.length > FIRST_ROWS && (
                    <Row
                        tone="accent"
                        label={all ? t('cases.showFewer') : t('messages.showAll', { count: messages.length })}
                        onPress={() => setAll(!all)}
                    />
                )}
            </Group>
            {composing && client && (
                <MessagePanel matter={matter} client={client} onClose={() => setComposing(false)} />
            )}
        </View>
    )
}
