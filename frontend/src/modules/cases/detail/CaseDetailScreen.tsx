import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useBack } from '../../kit/useBack'
import { CaseView } from './CaseView'

export function CaseDetailScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>()
    return <CaseView caseId={id} onDeleted={useBack('/cases')} />
}
