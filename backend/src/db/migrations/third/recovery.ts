export const recovery: string[] = []
