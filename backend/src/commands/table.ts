import { admit } from './admit'
import { backup } from './backup'
import type { Command } from './command'
import { copyToPostgres } from './copyToPostgres'
import { plan } from './plan'
import { restore } from './restore'
import { serve } from './serve'

export const COMMANDS: readonly Command[] = [serve, plan, admit, backup, restore, copyToPostgres]
