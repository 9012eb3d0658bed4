import { confirmReport } from './confirmReport'
import { dismissReport } from './dismissReport'
import { reportHearing } from './reportHearing'

export const reportOperations = [confirmReport, dismissReport, reportHearing]
