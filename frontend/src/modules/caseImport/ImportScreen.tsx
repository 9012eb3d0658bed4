import { type ReactNode, useState } from 'react'
import { ChooseSource } from './ChooseSource'
import type { PastImport } from './imports'
import type { OpenFile } from './openFile'
import { SheetPreview } from './preview/SheetPreview'

export function ImportScreen(): ReactNode {
    const [open, setOpen] = useState<{ file: OpenFile; sheet: number }>()
    const [done, setDone] = useState<PastImport>()
    if (!open)
        return (
            <ChooseSource
                done={done}
                onUndone={() => setDone(undefined)}
                onOpen={(file) => setOpen({ file, sheet: file.likeliest })}
            />
        )
    return (
        <SheetPreview
            key={open.sheet}
            {...open}
            onSheet={(sheet) => setOpen({ ...open, sheet })}
            onClose={(imported) => {
                setDone(imported)
                setOpen(undefined)
            }}
        />
    )
}
