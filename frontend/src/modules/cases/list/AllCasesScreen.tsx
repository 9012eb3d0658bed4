import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { TwoPane } from '../../kit/TwoPane'
import { useWide } from '../../kit/useWide'
import { CaseView } from '../detail/CaseView'
import { CaseList } from './CaseList'

const TABLE_FROM = 1024

function showBeside(id?: string): void {
    router.setParams({ case: id })
}

function showAlone(id: string): void {
    router.push(`/cases/${id}`)
}

/** On a computer the list is a table, until a case is opened beside it. */
export function AllCasesScreen(): ReactNode {
    const wide = useWide()
    const computer = useWindowDimensions().width >= TABLE_FROM
    const params = useLocalSearchParams<{ case?: string }>()
    const id = wide ? params.case : undefined
    const close = (): void => showBeside()
    return (
        <TwoPane
            list={
                <CaseList
                    table={computer && !id}
                    usualOrder={computer ? 'soonest' : 'found'}
                    chosenId={id}
                    onOpen={wide ? showBeside : showAlone}
                />
            }
            detail={id ? <CaseView key={id} caseId={id} onDeleted={close} onClose={close} /> : null}
        />
    )
}
