import type { Command } from './command'
import { serve } from './serve'

export const COMMANDS: readonly Command[] = [serve]
