export const simulatedLists = (_setting) => ({})
