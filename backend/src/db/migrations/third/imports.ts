export const imports: string[] = []
