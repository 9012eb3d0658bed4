export const closureOperations = []
