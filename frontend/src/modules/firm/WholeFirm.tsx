import { type ReactNode, useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useDiary, useRows } from '@/src/data/hooks/useDiary'
import { Watched } from '@/src/data/watched'
import { Segments } from '../kit/Segments'
import { colleaguesOf } from './members'

/** Held as the id of the user who chose it, so that the next user of the device starts with their own. */
const wholeFirm = new Watched<{ chosenBy: string | null }>({ chosenBy: null })

/** Whose hearings Today and Calendar show: the user's id, or null for all that the user may see. */
export function useShownOwner(): string | null {
    const { userId } = useDiary()
    return useSyncExternalStore(wholeFirm.subscribe, wholeFirm.get).chosenBy === userId ? null : userId
}

export function WholeFirmSwitch(): ReactNode {
    const { t } = useTranslation()
    const { userId } = useDiary()
    const owner = useShownOwner()
    if (useRows(['members'], colleaguesOf).length === 0) return null
    const choices = [
        { id: 'mine', label: t('firm.mine') },
        { id: 'firm', label: t('firm.whole') },
    ]
    return (
        <Segments
            label={t('firm.whose')}
            choices={choices}
            value={owner ? 'mine' : 'firm'}
            onChange={(id) => wholeFirm.patch({ chosenBy: id === 'firm' ? userId : null })}
        />
    )
}
