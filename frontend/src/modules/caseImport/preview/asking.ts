import type { Answers } from '@advocate-diary/domain/caseImport/preview'

/** The props of each part of the preview that asks something. */
export type Asking = { answers: Answers; onChange: (answers: Answers) => void }
