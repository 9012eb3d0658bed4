import { caseOperations } from './cases/table'
import { resolveClash } from './clashes/resolveClash'
import { clientOperations } from './clients/table'
import { closureOperations } from './closures/table'
import { deadlineOperations } from './deadlines/table'
import { feeOperations } from './fees/table'
import { hearingOperations } from './hearings/table'
import { importOperations } from './imports/table'
import { listOperations } from './lists/table'
import { copyCases } from './members/copyCases'
import { renameMember } from './members/renameMember'
import { logOpenedMessage } from './messages/logOpenedMessage'
import type { Operation } from './operation'
import { reportOperations } from './reports/table'
import { updateSettings } from './settings/updateSettings'
import { undo } from './undo'

/** Every edit. The API's write routes, their OpenAPI entries and the edit queue's sender all come from here. */
export const OPERATIONS: readonly Operation[] = [
    renameMember,
    logOpenedMessage,
    ...importOperations,
    copyCases,
    ...clientOperations,
    ...feeOperations,
    ...caseOperations,
    ...hearingOperations,
    resolveClash,
    ...reportOperations,
    ...closureOperations,
    ...deadlineOperations,
    ...listOperations,
    updateSettings,
    undo,
]
