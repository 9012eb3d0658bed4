import type { ReactNode } from 'react'
import { type Action, ActionButton } from './ActionButton'
import { Banner } from './Banner'
import { Panel } from './Panel'

type Props = {
    title: string
    dirty: boolean
    busy: boolean
    /** Why the last save failed, where no field is at fault. */
    failure: string | null
    submit: Action
    onClose: () => void
    children: ReactNode
}

/** A short form in a panel, with its one action pinned. */
export function FormPanel({ busy, failure, submit, ...panel }: Props): ReactNode {
    const footer = (
        <>
            {!!failure && <Banner tone="error" message={failure} />}
            <ActionButton {...submit} busy={busy} />
        </>
    )
    return <Panel {...panel} footer={footer} />
}
