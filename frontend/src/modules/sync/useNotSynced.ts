import { useMemo } from 'react'
import { stuckEdits } from '@/src/data/edits/editQueue'
import { useDiaryValue } from '@/src/data/hooks/useDiary'

/** The ids of the cases whose edits were refused, or wait behind one that was. */
export function useNotSynced(): ReadonlySet<string> {
    const ids = useDiaryValue(({ edits }) =>
        stuckEdits(edits)
            .flatMap(({ subjects }) => subjects)
            .join(),
    )
    return useMemo(() => new Set(ids ? ids.split(',') : []), [ids])
}
