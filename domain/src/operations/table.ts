import { closeCase } from './cases/closeCase'
import { createCase } from './cases/createCase'
import { deleteCase } from './cases/deleteCase'
import { reopenCase } from './cases/reopenCase'
import { restoreCase } from './cases/restoreCase'
import { transferCases } from './cases/transferCases'
import { updateCase } from './cases/updateCase'
import { createClient } from './clients/createClient'
import { deleteClient } from './clients/deleteClient'
import { updateClient } from './clients/updateClient'
import { agreeFee } from './fees/agreeFee'
import { createPayment } from './fees/createPayment'
import { deleteAgreement } from './fees/deleteAgreement'
import { deletePayment } from './fees/deletePayment'
import { updateAgreement } from './fees/updateAgreement'
import { updatePayment } from './fees/updatePayment'
import { adjournHearings } from './hearings/adjournHearings'
import { cancelHearing } from './hearings/cancelHearing'
import { createHearing } from './hearings/createHearing'
import { recordOutcome } from './hearings/recordOutcome'
import { removeOutcome } from './hearings/removeOutcome'
import { updateHearing } from './hearings/updateHearing'
import { addListItem } from './lists/addListItem'
import { addListItems } from './lists/addListItems'
import { archiveListItem } from './lists/archiveListItem'
import { archiveListItems } from './lists/archiveListItems'
import { mergeListItems } from './lists/mergeListItems'
import { reorderList } from './lists/reorderList'
import { updateListItem } from './lists/updateListItem'
import { renameMember } from './members/renameMember'
import type { Operation } from './operation'
import { updateSettings } from './settings/updateSettings'
import { undo } from './undo'

/** Every edit. The API's write routes, their OpenAPI entries and the edit queue's sender all come from here. */
export const OPERATIONS: readonly Operation[] = [
    renameMember,
    deleteClient,
    updateClient,
    deletePayment,
    updatePayment,
    createPayment,
    deleteAgreement,
    updateAgreement,
    agreeFee,
    adjournHearings,
    closeCase,
    createCase,
    deleteCase,
    reopenCase,
    restoreCase,
    transferCases,
    updateCase,
    cancelHearing,
    createHearing,
    recordOutcome,
    removeOutcome,
    updateHearing,
    createClient,
    addListItem,
    addListItems,
    archiveListItem,
    archiveListItems,
    mergeListItems,
    reorderList,
    updateListItem,
    updateSettings,
    undo,
]
