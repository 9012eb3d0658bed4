import { router } from 'expo-router'
import { useShortcuts } from '@/src/modules/day/useShortcuts'
import { useCanEdit } from '@/src/modules/sync/useCanEdit'

/** The keys that work on every tab. */
export function TabShortcuts(): null {
    const canEdit = useCanEdit()
    useShortcuts('app', {
        '/': () => router.navigate({ pathname: '/cases', params: { find: Date.now() } }),
        n: canEdit ? () => router.navigate('/cases/new') : undefined,
        t: () => router.navigate('/'),
    })
    return null
}
