export const deadlineOperations = []
