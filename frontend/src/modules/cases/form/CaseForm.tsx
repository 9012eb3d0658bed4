import type { Case } from '@advocate-diary/domain/model'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { ActionButton } from '../../kit/ActionButton'
import { Banner } from '../../kit/Banner'
import { Page } from '../../kit/Page'
import { useBack } from '../../kit/useBack'
import { useLeaveGuard } from '../../kit/useLeaveGuard'
import { useCanEdit } from '../../sync/useCanEdit'
import { DeletedBanner } from '../MissingCase'
import { CourtFields, NextDateFields, PartyFields, RecordFields } from './CaseFormGroups'
import { type Carried, useCaseForm } from './useCaseForm'
import { useErrorScroll } from './useErrorScroll'

type Props = { matter: Case | undefined; carried: Carried; onAnother: (carried: Carried) => void }

export function CaseForm({ matter, carried, onAnother }: Props): ReactNode {
    const { t } = useTranslation()
    const canEdit = useCanEdit(matter?.ownerId)
    const { scrollRef, contentRef, spot, reveal } = useErrorScroll()
    const form = useCaseForm(matter, carried, reveal)
    const release = useLeaveGuard(form.dirty)
    const back = matter ? (`/cases/${matter.id}` as const) : '/cases'
    const goBack = useBack(back)

    const save = async (): Promise<void> => {
        const id = await form.submit()
        if (!id) return
        release()
        if (matter) goBack()
        else router.replace(`/cases/${id}`)
    }
    const saveAndAdd = async (): Promise<void> => {
        if (await form.submit()) onAnother({ courtId: form.values.courtId, nextDate: form.values.nextDate })
    }
    const saving = { disabled: !canEdit, busy: form.busy }
    return (
        <Page
            title={t(matter ? 'cases.editCase' : 'cases.newCase')}
            back={back}
            scrollRef={scrollRef}
            action={{ label: t('cases.save'), onPress: save, ...saving }}
            footer={
                !matter && <ActionButton kind="plain" label={t('cases.saveAndAdd')} onPress={saveAndAdd} {...saving} />
            }
        >
            <View ref={contentRef} collapsable={false} style={styles.groups}>
                {!canEdit && <Banner message={t('cases.cannotEdit')} />}
                {!!matter?.deletedAt && <DeletedBanner matter={matter} />}
                <CourtFields form={form} spot={spot} />
                {form.values.status === 'open' && <NextDateFields form={form} spot={spot} />}
                <PartyFields form={form} spot={spot} />
                <RecordFields form={form} spot={spot} />
            </View>
        </Page>
    )
}

const styles = StyleSheet.create({ groups: { gap: space.section } })
