import { createDeadline } from './createDeadline'
import { deleteDeadline } from './deleteDeadline'
import { updateDeadline } from './updateDeadline'

export const deadlineOperations = [createDeadline, deleteDeadline, updateDeadline]
