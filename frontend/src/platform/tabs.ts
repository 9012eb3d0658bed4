import { loneTab, type Tabs } from '../data/host'

export const tabs: Tabs = loneTab()
