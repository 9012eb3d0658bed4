import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { createRequire } from 'node:module'
import { promisify } from 'node:util'
import { beforeAll, expect, test } from 'vitest'

let config = null

beforeAll(async () => {
    const args = [createRequire(import.meta.url).resolve('expo/bin/cli'), 'config', '--type=introspect', '--json']
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
    config = JSON.parse((await promisify(execFile)(process.execPath, args, { cwd: 'frontend', env })).stdout)
})

test('iOS gets the scene manifest, and no push entitlement', () => {
    const { infoPlist, entitlements } = config._internal.modResults.ios
    expect(JSON.stringify(infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate')
    expect(entitlements).toEqual({})
})

test('Android is asked only for what the app uses', () => {
    const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
    const asked = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(({ $ }) => $['android:name'])
    expect(asked.sort()).toEqual(
        ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'].map((name) => `android.permission.${name}`),
    )
})

test('the splash screen and the notification icon are the app’s own', () => {
    const { manifest, styles, colors } = config._internal.modResults.android
    expect(JSON.stringify(manifest)).toContain('@drawable/notification_icon')
    expect(JSON.stringify(styles)).toContain('@drawable/splashscreen_logo')
    expect(colors.resources.color).toContainEqual({ $: { name: 'splashscreen_background' }, _: '#2B7A4B' })
    const pictures = JSON.stringify(config.plugins).match(/assets\/[\w-]+\.png/g)
    expect(pictures.map((path) => existsSync(`frontend/${path}`))).toEqual([true, true])
})
