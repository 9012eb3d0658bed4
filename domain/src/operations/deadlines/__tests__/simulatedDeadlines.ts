export const simulatedDeadlines = (_setting) => ({})
