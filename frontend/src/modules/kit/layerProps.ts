import type { ReactNode } from 'react'

/** `onClose` hears Back and Escape. */
export type LayerProps = { name: string; onClose: () => void; children: ReactNode }
