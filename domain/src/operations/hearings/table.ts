import { adjournHearings } from './adjournHearings'
import { cancelHearing } from './cancelHearing'
import { createHearing } from './createHearing'
import { recordOutcome } from './recordOutcome'
import { removeOutcome } from './removeOutcome'
import { updateHearing } from './updateHearing'

export const hearingOperations = [
    adjournHearings,
    cancelHearing,
    createHearing,
    recordOutcome,
    removeOutcome,
    updateHearing,
]
