import { createClient } from './createClient'
import { deleteClient } from './deleteClient'
import { updateClient } from './updateClient'

export const clientOperations = [createClient, deleteClient, updateClient]
