import * as Notifications from 'expo-notifications'
import { i18n } from '../locales/i18n'
import type { Notifier, Permission } from '../modules/reminders/notice'

const CHANNEL = 'hearings'

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
    handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
    }),
})

export const notifier: Notifier = {
    worksWhenClosed: true,
    permission: async () => (await Notifications.getPermissionsAsync()).status as Permission,
    async askPermission() {
        // Android asks only once a channel exists.
        const channel = { name: i18n.t('reminders.channel'), importance: Notifications.AndroidImportance.HIGH }
        await Notifications.setNotificationChannelAsync(CHANNEL, channel)
        return (await Notifications.requestPermissionsAsync()).status as Permission
    },
    pendingIds: async () =>
        (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    async schedule({ id, at, day, title, body }) {
        await Notifications.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true, data: { day } },
            trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
        })
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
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
