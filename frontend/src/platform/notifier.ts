import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { keepDeviceChoice, readDeviceChoice } from '../data/choices/deviceChoices'
import { i18n } from '../locales/i18n'
import type { Notifier, Permission } from './notice'

const CHANNEL = 'hearings'
const ASKED = 'askedToNotify'
// iOS refuses a time that has passed, to the second, and Android drops it.
const SOONEST_MS = 3_000

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
})

function makeChannel(): Promise<unknown> {
    const channel = { name: i18n.t('reminders.channel'), importance: Notifications.AndroidImportance.HIGH }
    return Notifications.setNotificationChannelAsync(CHANNEL, channel)
}

export const notifier: Notifier = {
    worksWhenClosed: true,
    async permission() {
        // On Android the user can turn off the channel alone, which the permission does not show.
        const channel = Platform.OS === 'android' ? await Notifications.getNotificationChannelAsync(CHANNEL) : null
        if (channel?.importance === Notifications.AndroidImportance.NONE) return 'denied'
        const { granted, canAskAgain, status } = await Notifications.getPermissionsAsync()
        // Android 13 and later say "denied" before the user has been asked, so the device remembers asking.
        return !granted && canAskAgain && !(await readDeviceChoice(ASKED)) ? 'undetermined' : (status as Permission)
    },
    async askPermission() {
        keepDeviceChoice(ASKED, 'yes')
        // Android asks only once a channel exists.
        await makeChannel()
        return (await Notifications.requestPermissionsAsync()).status as Permission
    },
    pendingIds: async () =>
        (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async schedule({ id, at, day, title, body }) {
        await makeChannel()
        const date = Math.max(at, Date.now() + SOONEST_MS)
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true, data: { day } },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL },
        })
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissShown: () => Notifications.dismissAllNotificationsAsync(),
    listen(onOpened) {
        const open = (response: Notifications.NotificationResponse | null): void => {
            const day = response?.notification.request.content.data?.day
            if (typeof day !== 'string') return
            Notifications.clearLastNotificationResponse()
            onOpened(day)
        }
        // The tap that started the app came before anything listened.
        open(Notifications.getLastNotificationResponse())
        const subscription = Notifications.addNotificationResponseReceivedListener(open)
        return () => subscription.remove()
    },
}
