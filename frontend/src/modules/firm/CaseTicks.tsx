import type { Case } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { type Action, ActionButton } from '../kit/ActionButton'
import { GroupItem } from '../kit/Group'
import { Page } from '../kit/Page'
import { Row } from '../kit/Row'
import { useTicks } from '../kit/useTicks'

type Props = {
    title: string
    cases: readonly Case[]
    actionFor: (ticked: Case[]) => Action
    /** What comes above the cases. */
    children: ReactNode
}

/** A page on which cases are chosen for one action. They all start ticked. */
export function CaseTicks({ title, cases, actionFor, children }: Props): ReactNode {
    const { t } = useTranslation()
    const { ticked: unticked, toggle, tickOnly: untickOnly } = useTicks()
    const ticked = cases.filter(({ id }) => !unticked.has(id))
    const all = ticked.length === cases.length
    const header = (
        <View style={styles.header}>
            {children}
            {cases.length > 0 && (
                <GroupItem first last={false}>
                    <Row
                        mark="checkbox"
                        label={t('firm.allCases')}
                        value={t('firm.tickedCount', { ticked: ticked.length, total: cases.length })}
                        checked={all}
                        onPress={() => untickOnly(all ? cases.map(({ id }) => id) : [])}
                    />
                </GroupItem>
            )}
        </View>
    )
    return (
        <Page fill title={title} back="/settings/firm" footer={<ActionButton {...actionFor(ticked)} />}>
            <FlatList
                data={cases}
                initialNumToRender={20}
                contentContainerStyle={styles.content}
                ListHeaderComponent={header}
                renderItem={({ item, index }) => (
                    <GroupItem first={false} last={index === cases.length - 1}>
                        <Row
                            mark="checkbox"
                            label={item.title}
                            detail={item.caseNumber}
                            checked={!unticked.has(item.id)}
                            onPress={() => toggle(item.id)}
                        />
                    </GroupItem>
                )}
            />
        </Page>
    )
}

const styles = StyleSheet.create({
    header: { gap: space.section, paddingTop: space.sm },
    content: { paddingHorizontal: space.gutter, paddingBottom: space.section },
})
