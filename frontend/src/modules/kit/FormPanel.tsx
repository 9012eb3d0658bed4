import type { ReactNode } from 'react'
import { type Action, ActionButton } from './ActionButton'
import { Panel } from './Panel'

type Props = {
    title: string
    dirty: boolean
    busy: boolean
    submit: Action
    onClose: () => void
    children: ReactNode
}

/** A short form in a panel, with its one action pinned. */
export function FormPanel({ busy, submit, ...panel }: Props): ReactNode {
    const footer = <ActionButton {...submit} busy={busy} />
    return <Panel {...panel} footer={footer} />
}
