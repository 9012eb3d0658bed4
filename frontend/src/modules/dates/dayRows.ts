/** The kinds of record that a day's list is made from. */
export const DAY_ROWS = ['hearings', 'cases', 'listItems', 'clashes', 'reports'] as const
