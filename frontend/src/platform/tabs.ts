import type { Tabs } from '../data/host'
import { loneTab } from '../data/loneTab'

export const tabs: Tabs = loneTab()
