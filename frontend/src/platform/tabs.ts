import type { Tabs } from '../data/host'
import { loneTab } from '../data/storage/loneTab'

export const tabs: Tabs = loneTab()
