import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useRows } from '@/src/data/hooks/useDiary'
import { caseById } from '@/src/data/rows/caseHearings'
import { MissingCase } from '../MissingCase'
import { CaseForm } from './CaseForm'
import type { Carried } from './useCaseForm'

export function CaseEditScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id?: string }>()
    const matter = useRows(['cases'], caseById, id)
    const [entry, setEntry] = useState<{ count: number; carried: Carried }>({ count: 0, carried: {} })
    if (id && !matter) return <MissingCase />
    return (
        <CaseForm
            key={entry.count}
            matter={matter}
            carried={entry.carried}
            onAnother={(carried) => setEntry({ count: entry.count + 1, carried })}
        />
    )
}
