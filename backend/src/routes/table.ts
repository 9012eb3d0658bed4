import type { Route } from '../http/route'
import { accountRoutes } from './account'
import { lastBackupRoute } from './backups'
import { deviceRoutes } from './devices'
import { editsRoute } from './edits'
import { exportFilesRoute, exportRoute } from './export'
import { holidaysRoute } from './holidays'
import { memberRoutes } from './members'
import { messageRoutes } from './messages'
import { operationRoutes } from './operations'
import { planRoutes } from './plans'
import { recordRoutes } from './records'
import { recoveryRoutes } from './recovery'
import { serviceRoutes } from './service'
import { signInRoutes } from './signIn'
import { syncRoute } from './sync'

/** Every route under `/api`. The OpenAPI document comes from here, and the leak test from that. */
export const ROUTES: readonly Route[] = [
    ...serviceRoutes,
    ...signInRoutes,
    ...accountRoutes,
    ...deviceRoutes,
    lastBackupRoute,
    ...recordRoutes,
    ...operationRoutes,
    ...memberRoutes,
    ...planRoutes,
    ...messageRoutes,
    syncRoute,
    editsRoute,
    ...recoveryRoutes,
    exportRoute,
    exportFilesRoute,
    holidaysRoute,
]
