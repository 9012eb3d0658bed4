export { PreferencesScreen as default } from '@/src/modules/preferences/PreferencesScreen'
