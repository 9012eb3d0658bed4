import { Platform } from 'react-native'
import { nativeEvent, phone } from '../phone'

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types'
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types'

const IOS_LIMIT = 64
const ANDROID_LIMIT = 500
const responses = nativeEvent()

export const setNotificationHandler = () => undefined
export const setNotificationChannelAsync = async (id) => void phone.channels.add(id)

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

/** As on the phones, a past trigger never fires, iOS drops what is over its limit, and Android throws. */
export async function scheduleNotificationAsync({ identifier = String(Math.random()), content, trigger }) {
    phone.scheduled.delete(identifier)
    if (Platform.OS === 'android' && phone.scheduled.size >= ANDROID_LIMIT) throw new Error('Too many alarms')
    const dropped = Number(trigger.date) <= Date.now() || (Platform.OS === 'ios' && phone.scheduled.size >= IOS_LIMIT)
    if (!dropped) phone.scheduled.set(identifier, { identifier, content, trigger })
    return identifier
}

export const getAllScheduledNotificationsAsync = async () => [...phone.scheduled.values()]
export const cancelScheduledNotificationAsync = async (identifier) => void phone.scheduled.delete(identifier)
export const cancelAllScheduledNotificationsAsync = async () => phone.scheduled.clear()

export const addNotificationResponseReceivedListener = responses.add
export const getLastNotificationResponse = () => phone.lastResponse

export function clearLastNotificationResponse() {
    phone.lastResponse = null
}

/** For tests: one of `phone.scheduled` fires, and the user taps it. */
export function tapNotification(request) {
    phone.scheduled.delete(request.identifier)
    phone.lastResponse = { notification: { request } }
    responses.emit(phone.lastResponse)
}
