export const reminders: string[] = []
