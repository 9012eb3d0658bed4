import { agreeFee } from './agreeFee'
import { createPayment } from './createPayment'
import { deleteAgreement } from './deleteAgreement'
import { deletePayment } from './deletePayment'
import { updateAgreement } from './updateAgreement'
import { updatePayment } from './updatePayment'

export const feeOperations = [agreeFee, createPayment, deleteAgreement, deletePayment, updateAgreement, updatePayment]
