import { LIST_KINDS, type ListKind } from '@advocate-diary/domain/model'
import { useLocalSearchParams } from 'expo-router'
import type { ComponentType, ReactNode } from 'react'
import { MissingScreen } from '@/src/modules/kit/MissingScreen'

/** Shows `Screen` for the list that the address names. */
export function ForKind({ Screen }: { Screen: ComponentType<{ kind: ListKind }> }): ReactNode {
    const params = useLocalSearchParams<{ kind: string }>()
    const kind = LIST_KINDS.find((each) => each === params.kind)
    return kind ? <Screen key={kind} kind={kind} /> : <MissingScreen />
}
