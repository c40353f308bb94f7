import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { i18n } from '../../locales/i18n.ts';
import type { ReminderPermission, ReminderScheduler } from './scheduler.ts';

const CHANNEL = 'reminders';

// Without a handler, one that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Android files each notification under a channel, and asks for permission only once there is one. iOS ignores it.
 * Gives no id where it cannot be made, as in Expo Go, and the system's default channel then serves.
 */
const openChannel = (): Promise<string | undefined> =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('settings:reminder.channel'),
    importance: Notifications.AndroidImportance.DEFAULT,
  }).then(
    () => CHANNEL,
    () => undefined,
  );

async function permission(): Promise<ReminderPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}

/** Local notifications only: no push token is ever taken. */
export const deviceScheduler: ReminderScheduler = {
  permission,
  async ask() {
    if ((await permission()) === 'denied') return Linking.openSettings();
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  async schedule({ at, title, text }) {
    const channelId = await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body: text, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
};
