import { useSyncExternalStore } from 'react'
import { Watched } from '@/src/data/watched'
import type { Permission } from '@/src/platform/notice'
import { notifier } from '@/src/platform/notifier'

const state = new Watched<{ permission?: Permission }>({})

export async function readPermission(): Promise<Permission> {
    const permission = await notifier.permission()
    state.patch({ permission })
    return permission
}

export async function askPermission(): Promise<void> {
    state.patch({ permission: await notifier.askPermission() })
}

export function usePermission(): Permission | undefined {
    return useSyncExternalStore(state.subscribe, state.get).permission
}
