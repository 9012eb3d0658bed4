import { closeCase } from './closeCase'
import { createCase } from './createCase'
import { deleteCase } from './deleteCase'
import { reopenCase } from './reopenCase'
import { restoreCase } from './restoreCase'
import { shareCases } from './shareCases'
import { transferCases } from './transferCases'
import { updateCase } from './updateCase'

export const caseOperations = [
    closeCase,
    createCase,
    deleteCase,
    reopenCase,
    restoreCase,
    shareCases,
    transferCases,
    updateCase,
]
