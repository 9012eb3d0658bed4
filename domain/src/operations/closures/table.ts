import { createClosure, deleteClosure, updateClosure } from './closures'
import { createLeave, deleteLeave, updateLeave } from './leaves'

export const closureOperations = [createClosure, updateClosure, deleteClosure, createLeave, updateLeave, deleteLeave]
