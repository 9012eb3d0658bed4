import { caseOperations } from './cases/table'
import { clientOperations } from './clients/table'
import { deadlineOperations } from './deadlines/table'
import { feeOperations } from './fees/table'
import { hearingOperations } from './hearings/table'
import { listOperations } from './lists/table'
import { renameMember } from './members/renameMember'
import type { Operation } from './operation'
import { updateSettings } from './settings/updateSettings'
import { undo } from './undo'

/** Every edit. The API's write routes, their OpenAPI entries and the edit queue's sender all come from here. */
export const OPERATIONS: readonly Operation[] = [
    renameMember,
    ...clientOperations,
    ...feeOperations,
    ...caseOperations,
    ...hearingOperations,
    ...deadlineOperations,
    ...listOperations,
    updateSettings,
    undo,
]
