import { adjournHearings } from './adjournHearings'
import { assignHearings } from './assignHearings'
import { cancelHearing } from './cancelHearing'
import { createHearing } from './createHearing'
import { recordOutcome } from './recordOutcome'
import { removeOutcome } from './removeOutcome'
import { updateHearing } from './updateHearing'

export const hearingOperations = [
    adjournHearings,
    assignHearings,
    cancelHearing,
    createHearing,
    recordOutcome,
    removeOutcome,
    updateHearing,
]
