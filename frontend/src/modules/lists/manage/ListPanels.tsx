import type { ListKind } from '@advocate-diary/domain/model'
import type { ReactNode } from 'react'
import { StarterPanel } from '../field/StarterPanel'
import { AddManyPanel } from '../setup/AddManyPanel'
import { SeriesPanel } from '../setup/SeriesPanel'
import { AddItemPanel } from './AddItemPanel'
import { ItemPanel } from './ItemPanel'
import { MergePanel } from './MergePanel'
import { MoveCourtsPanel } from './MoveCourtsPanel'
import { ShortCodesPanel } from './ShortCodesPanel'

export type OpenPanel =
    | { name: 'starter' | 'series' | 'many' | 'codes' }
    | { name: 'add'; label: string }
    | { name: 'edit'; id: string }
    | { name: 'merge' | 'move'; ids: string[] }

type Props = { kind: ListKind; panel: OpenPanel; open: (panel: null) => void; onDone: () => void }

export function ListPanels({ kind, panel, open, onDone }: Props): ReactNode {
    const close = (): void => open(null)
    const finish = (): void => {
        close()
        onDone()
    }
    switch (panel.name) {
        case 'starter':
            return <StarterPanel kind={kind} onClose={close} />
        case 'series':
            return <SeriesPanel onClose={close} />
        case 'many':
            return <AddManyPanel kind={kind} onClose={close} />
        case 'add':
            return <AddItemPanel kind={kind} typed={panel.label} onClose={close} />
        case 'edit':
            return <ItemPanel id={panel.id} onClose={close} />
        case 'merge':
            return <MergePanel kind={kind} ids={panel.ids} onClose={close} onMerged={finish} />
        case 'move':
            return <MoveCourtsPanel ids={panel.ids} onClose={close} onMoved={finish} />
        case 'codes':
            return <ShortCodesPanel onClose={close} />
    }
}
