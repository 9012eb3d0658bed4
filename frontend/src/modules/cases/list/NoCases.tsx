import { isSearch } from '@advocate-diary/domain/search/query'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { space } from '@/src/constants/metrics'
import { useDiaryValue } from '@/src/data/hooks/useDiary'
import type { CaseFilters } from '@/src/data/rows/caseFilters'
import { ActionButton } from '../../kit/ActionButton'
import { EmptyLine } from '../../kit/EmptyLine'
import { Spinner } from '../../kit/Spinner'
import { useCanEdit } from '../../sync/useCanEdit'
import { clearFilters } from './FilterPills'

export function NoCases({ query, filters }: { query: string; filters: CaseFilters }): ReactNode {
    const { t } = useTranslation()
    const disabled = !useCanEdit()
    const loading = useDiaryValue((state) => state.loading !== null)
    if (loading) return <Spinner />
    if (Object.values(filters).some(Boolean)) {
        return (
            <EmptyLine
                message={t('cases.noMatch')}
                action={{ label: t('cases.clearFilters'), onPress: clearFilters }}
            />
        )
    }
    if (isSearch(query)) return <EmptyLine message={t('cases.noneFound', { query })} />
    return (
        <View>
            <EmptyLine
                message={t('cases.none')}
                action={{ label: t('cases.import'), disabled, onPress: () => router.push('/cases/import') }}
            />
            <ActionButton
                kind="text"
                label={t('cases.addFirst')}
                disabled={disabled}
                style={styles.second}
                onPress={() => router.push('/cases/new')}
            />
        </View>
    )
}

const styles = StyleSheet.create({ second: { alignSelf: 'center', marginTop: -space.xl } })
