import { useSyncExternalStore } from 'react'
import { Watched } from '@/src/data/watched'
import type { Permission } from '@/src/platform/notice'
import { notifier } from '@/src/platform/notifier'
import { distrustAlarms } from './reconcile'

const state = new Watched<{ permission?: Permission }>({})

function note(permission: Permission): Permission {
    if (permission !== state.get().permission) distrustAlarms()
    state.patch({ permission })
    return permission
}

export async function readPermission(): Promise<Permission> {
    return note(await notifier.permission())
}

export async function askPermission(): Promise<void> {
    note(await notifier.askPermission())
}

export function usePermission(): Permission | undefined {
    return useSyncExternalStore(state.subscribe, state.get).permission
}
