export const hearings: string[] = []
