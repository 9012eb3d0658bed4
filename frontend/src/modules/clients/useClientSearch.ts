import type { Client } from '@advocate-diary/domain/model'
import { useMemo, useState } from 'react'
import { useRows } from '@/src/data/hooks/useDiary'
import { findableClients, findClients } from './findClients'

export function useClientSearch(): { text: string; setText(text: string): void; searched: string; found: Client[] } {
    const clients = useRows(['clients'], findableClients)
    const [text, setText] = useState('')
    const found = useMemo(() => findClients(clients, text), [clients, text])
    return { text, setText, searched: text.trim(), found }
}
