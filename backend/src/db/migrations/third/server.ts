export const server: string[] = []
