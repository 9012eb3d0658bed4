import type { ExpoConfig } from 'expo/config'
import { type ConfigPlugin, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins'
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

// The notifications plugin always adds this, but reminders are local.
const withoutPush: ConfigPlugin = (base) =>
    withEntitlementsPlist(base, (entitlements) => {
        delete entitlements.modResults['aps-environment']
        return entitlements
    })

/** What Expo's template and libraries would ask Android for. */
const UNUSED_PERMISSIONS = [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.ACCESS_WIFI_STATE',
    // Push messages, and the advert that led to the install.
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    // A count on the app's icon, for each maker's launcher.
    'android.permission.READ_APP_BADGE',
    'com.anddoes.launcher.permission.UPDATE_COUNT',
    'com.htc.launcher.permission.READ_SETTINGS',
    'com.htc.launcher.permission.UPDATE_SHORTCUT',
    'com.huawei.android.launcher.permission.CHANGE_BADGE',
    'com.huawei.android.launcher.permission.READ_SETTINGS',
    'com.huawei.android.launcher.permission.WRITE_SETTINGS',
    'com.majeur.launcher.permission.UPDATE_BADGE',
    'com.oppo.launcher.permission.READ_SETTINGS',
    'com.oppo.launcher.permission.WRITE_SETTINGS',
    'com.sec.android.provider.badge.permission.READ',
    'com.sec.android.provider.badge.permission.WRITE',
    'com.sonyericsson.home.permission.BROADCAST_BADGE',
    'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
    'me.everything.badger.permission.BADGE_COUNT_READ',
    'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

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
        blockedPermissions: UNUSED_PERMISSIONS,
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
        ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-notifications', { color: ACCENT, icon: './assets/notification-icon.png' }],
        ['expo-splash-screen', { backgroundColor: ACCENT, image: './assets/adaptive-icon.png', imageWidth: 240 }],
        // An app built for iOS 27 without scenes dies at launch.
        ['expo-build-properties', { ios: { enableSceneSupport: true } }],
        'expo-background-task',
        'expo-localization',
        '@react-native-community/datetimepicker',
    ],
}

export default withoutPush(withLargeStorage(config))
