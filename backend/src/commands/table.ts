import type { Command } from './command'
import { plan } from './plan'
import { serve } from './serve'

export const COMMANDS: readonly Command[] = [serve, plan]
