import type { ExpoConfig } from 'expo/config'
import { type ConfigPlugin, withGradleProperties } from 'expo/config-plugins'
import { version } from './package.json'

const ACCENT = '#2B7A4B'
const APP_ID = 'app.advocatediary'
const STORAGE_SIZE_KEY = 'AsyncStorage_db_size_in_MB'

// Android caps AsyncStorage at 6 MB, and a large practice's local copy is about 50.
const withLargeStorage: ConfigPlugin = (base) =>
    withGradleProperties(base, (gradle) => {
        gradle.modResults = gradle.modResults.filter((line) => !('key' in line) || line.key !== STORAGE_SIZE_KEY)
        gradle.modResults.push({ type: 'property', key: STORAGE_SIZE_KEY, value: '512' })
        return gradle
    })

const config: ExpoConfig = {
    name: 'Advocate Diary',
    slug: 'advocate-diary',
    scheme: 'advocate-diary',
    version,
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: { bundleIdentifier: APP_ID, supportsTablet: true },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT },
        // The local copy holds clients' confidences, so it stays out of cloud backups.
        allowBackup: false,
        // Without it a reminder may come an hour late.
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
        ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { color: ACCENT }],
        'expo-background-task',
        'expo-localization',
        '@react-native-community/datetimepicker',
    ],
}

export default withLargeStorage(config)
