import { clientOf, isScheduled, isStanding } from '@advocate-diary/domain/caseRules'
import { shortDate } from '@advocate-diary/domain/dates/display'
import type { DayEntry } from '@advocate-diary/domain/dayList'
import type { Case } from '@advocate-diary/domain/model'
import { updateHearing } from '@advocate-diary/domain/operations/hearings/updateHearing'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import type { Diary } from '@/src/data/diary'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { useToday } from '@/src/data/hooks/useToday'
import { CallRow } from '@/src/modules/clients/CallRow'
import { AppText } from '@/src/modules/kit/AppText'
import { usePalette } from '@/src/modules/kit/appearance'
import { joinFacts } from '@/src/modules/kit/facts'
import { Pill, PillRow } from '@/src/modules/kit/Pill'
import { useSave } from '@/src/modules/sync/useSave'
import type { BoardControls } from './boardControls'
import type { BoardHearing } from './boardLines'

type Props = { line: BoardHearing; inFirm: boolean; controls: BoardControls }

function backgroundOf(
    { rows }: Diary,
    { matter, previousDate }: DayEntry,
): { client: Case['clientCard']; lastNote: string } {
    const last = rows.hearingsOf(matter.id).filter((one) => one.date === previousDate && isStanding(one))
    return { client: clientOf(rows, matter), lastNote: joinFacts(...last.map(({ outcome }) => outcome)) }
}

function HearingActions({ line: { entry, court }, inFirm, controls }: Props): ReactNode {
    const { t } = useTranslation()
    const diary = useDiary()
    const today = useToday()
    const { save } = useSave()
    const { hearing } = entry
    const passOver = (): Promise<boolean> =>
        save(() => diary.perform(updateHearing, { id: hearing.id, passedOver: !hearing.passedOver }))
    return (
        <PillRow>
            {(hearing.date === today || hearing.passedOver) && (
                <Pill label={t('hearings.passedOver')} selected={hearing.passedOver} onPress={passOver} />
            )}
            <Pill label={t('hearings.notSitting')} onPress={() => controls.adjourn(court)} />
            {inFirm && <Pill label={t('colleagues.whoAttends')} onPress={() => controls.nameAttending([hearing])} />}
        </PillRow>
    )
}

/** What to say when the case is called, and whom to ring. */
export function HearingBrief(props: Props): ReactNode {
    const { t } = useTranslation()
    const palette = usePalette()
    const { entry, court, own } = props.line
    const { hearing, matter, stage, purpose, previousDate } = entry
    const { client, lastNote } = useRows(['hearings', 'clients'], backgroundOf, entry)
    const facts = {
        side: joinFacts(
            matter.clientSide ? t(`cases.side.${matter.clientSide}`) : t('hearings.brief.noSide'),
            client?.name,
        ),
        last: previousDate ? joinFacts(shortDate(previousDate), lastNote) : t('hearings.brief.noLast'),
        business: joinFacts(stage?.label, purpose?.label !== stage?.label && purpose?.label),
        against: joinFacts(matter.opposingLawyerName, matter.opposingParty),
        court: joinFacts(court.label, court.note),
    }
    return (
        <View
            testID="hearing-brief"
            style={[styles.brief, { backgroundColor: palette.surface, borderColor: palette.accent }]}
        >
            <View style={styles.words}>
                <AppText variant="label" bold>
                    {matter.title}
                </AppText>
                {Object.entries(facts).map(
                    ([name, fact]) =>
                        !!fact && (
                            <AppText key={name} variant="detail" numberOfLines={12}>
                                <AppText
                                    variant="detail"
                                    tone="secondary"
                                >{`${t(`hearings.brief.${name}`)}: `}</AppText>
                                {fact}
                            </AppText>
                        ),
                )}
            </View>
            {!!client?.phone && <CallRow phone={client.phone} detail={t('clients.client')} />}
            {!!matter.opposingLawyerPhone && (
                <CallRow phone={matter.opposingLawyerPhone} detail={t('cases.field.opposingLawyerName')} />
            )}
            {own && isScheduled(hearing) && (
                <View style={styles.words}>
                    <HearingActions {...props} />
                </View>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    brief: { paddingVertical: space.xs, borderLeftWidth: 3 },
    words: { gap: space.hair, paddingHorizontal: space.gutter },
})
