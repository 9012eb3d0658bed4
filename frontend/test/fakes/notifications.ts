// Follows ExpoSchedulingDelegate.kt and SchedulerModule.swift.
import { Platform } from 'react-native'
import { nativeEvent, phone } from '../phone'

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types'

const IOS_LIMIT = 64
const ANDROID_LIMIT = 500
const HOUR_MS = 3_600_000
const responses = nativeEvent()

export const setNotificationHandler = () => undefined
export const getNotificationChannelAsync = async (id) => (Platform.OS === 'android' && phone.channels.get(id)) || null

/** Once a channel exists, its importance is the user's to change. */
export async function setNotificationChannelAsync(id, channel) {
    phone.channels.set(id, phone.channels.get(id) ?? { ...channel })
}

/** From Android 13, notifications are off until the user is asked, which the library reports as denied. */
export async function getPermissionsAsync() {
    const canAskAgain = phone.permission === 'undetermined' || Platform.OS === 'android'
    const status = Platform.OS === 'android' && phone.permission === 'undetermined' ? 'denied' : phone.permission
    return { status, granted: status === 'granted', canAskAgain }
}

export async function requestPermissionsAsync() {
    // Android shows its question only once a channel exists.
    const asks = phone.permission === 'undetermined' && (Platform.OS === 'ios' || phone.channels.size > 0)
    phone.permissionRequests++
    if (asks) phone.permission = phone.permissionAnswer
    return getPermissionsAsync()
}

/** An alarm that is not exact is late by up to three quarters of its wait, and an hour at most. */
function latenessAfter(wait) {
    return Platform.OS === 'android' && !phone.exactAlarms ? Math.min(0.75 * wait, HOUR_MS) : 0
}

/** iOS refuses a past trigger and drops what is over its limit. Android does the opposite. */
export async function scheduleNotificationAsync({ identifier = String(Math.random()), content, trigger }) {
    const wait = Number(trigger.date) - Date.now()
    if (Platform.OS === 'ios' && wait <= 0) throw new Error('The time interval must be greater than 0')
    await cancelScheduledNotificationAsync(identifier)
    if (Platform.OS === 'android' && phone.alarms.size >= ANDROID_LIMIT) throw new Error('Too many alarms')
    if (wait <= 0 || (Platform.OS === 'ios' && phone.scheduled.size >= IOS_LIMIT)) return identifier
    phone.scheduled.set(identifier, { identifier, content, trigger })
    phone.alarms.set(identifier, Number(trigger.date) + latenessAfter(wait))
    return identifier
}

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()]

export async function cancelScheduledNotificationAsync(identifier) {
    phone.scheduled.delete(identifier)
    phone.alarms.delete(identifier)
}

export async function dismissAllNotificationsAsync() {
    phone.notified = []
}

export const addNotificationResponseReceivedListener = responses.add
export const getLastNotificationResponse = () => phone.lastResponse

export function clearLastNotificationResponse() {
    phone.lastResponse = null
}

/** For tests: the clock moves on, and each alarm that is due rings. Gives the words of what came. */
export function ringUntil(time) {
    jest.setSystemTime(time)
    const rung = [...phone.alarms].filter(([, at]) => at <= time).sort(([, a], [, b]) => a - b)
    return rung.map(([identifier]) => {
        const { content } = phone.scheduled.get(identifier)
        void cancelScheduledNotificationAsync(identifier)
        phone.notified.push(content)
        return `${content.title}: ${content.body}`
    })
}

/** For tests: Android clears a stopped app's alarms, and the library goes on listing them. */
export function forceStop() {
    if (Platform.OS === 'android') phone.alarms.clear()
}

/** For tests: one of `phone.scheduled` fires, and the user taps it. */
export function tapNotification(request) {
    void cancelScheduledNotificationAsync(request.identifier)
    phone.lastResponse = { notification: { request } }
    responses.emit(phone.lastResponse)
}
