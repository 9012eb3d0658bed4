import { cases } from './third/cases'
import { hearings } from './third/hearings'
import { imports } from './third/imports'
import { lists } from './third/lists'
import { recovery } from './third/recovery'
import { reminders } from './third/reminders'
import { server } from './third/server'

export const third = [...cases, ...lists, ...hearings, ...imports, ...reminders, ...server, ...recovery]
