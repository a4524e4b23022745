import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type Notification,
  type NotificationResponse,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { clockTime, MESSAGE_ID, REMINDER, reminderId } from './reminder';
import type { Scheduler } from './types';

const CHANNELS = { reminders: 'Practice reminders', recording: 'Recording' };

/** Resolves to whether the channel is on. Android lets the user turn off each one by itself. */
async function openChannel(id: keyof typeof CHANNELS): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await setNotificationChannelAsync(id, {
    name: CHANNELS[id],
    importance: AndroidImportance.HIGH,
  });
  return channel?.importance !== AndroidImportance.NONE;
}

const isReminder = ({ request }: Notification): boolean => request.identifier !== MESSAGE_ID;

function scheduleWeekly(time: string, weekday: number): Promise<string> {
  return scheduleNotificationAsync({
    identifier: reminderId(weekday),
    content: { ...REMINDER, sound: true },
    trigger: {
      type: SchedulableTriggerInputTypes.WEEKLY,
      channelId: 'reminders',
      // The system counts from Sunday.
      weekday: (weekday % 7) + 1,
      ...clockTime(time),
    },
  });
}

export const scheduler: Scheduler = {
  needsOpenApp: false,

  async permission() {
    // Android 13 shows its prompt only once the app has a channel.
    if (!(await openChannel('reminders'))) return 'denied';
    // Android says "denied" before it has ever asked, so `canAskAgain` decides.
    const current = await getPermissionsAsync();
    const shouldAsk = !current.granted && current.canAskAgain;
    return (shouldAsk ? await requestPermissionsAsync() : current).status;
  },

  isAllowed: async () => (await getPermissionsAsync()).granted && openChannel('reminders'),

  askForExactTime: Platform.OS === 'android' ? requestExactAlarmPermissionsAsync : undefined,

  async schedule(time, weekdays) {
    await openChannel('reminders');
    await cancelAllScheduledNotificationsAsync();
    return Promise.all(weekdays.map((weekday) => scheduleWeekly(time, weekday)));
  },

  cancel: () => cancelAllScheduledNotificationsAsync(),

  async notify(message) {
    if (!(await getPermissionsAsync()).granted) return;
    await openChannel('recording');
    // A trigger with only a channel fires at once.
    await scheduleNotificationAsync({
      identifier: MESSAGE_ID,
      content: message,
      trigger: { channelId: 'recording' },
    });
  },

  withdraw: () => dismissNotificationAsync(MESSAGE_ID),

  onTap(listener) {
    const tapped = ({ notification }: NotificationResponse): void => {
      clearLastNotificationResponse();
      if (isReminder(notification)) listener();
    };
    const taps = addNotificationResponseReceivedListener(tapped);
    const launchTap = getLastNotificationResponse();
    if (launchTap) tapped(launchTap);
    return () => taps.remove();
  },

  setQuiet(quiet) {
    setNotificationHandler({
      handleNotification: async (notification) => {
        const shown = !(quiet && isReminder(notification));
        return {
          shouldShowBanner: shown,
          shouldShowList: shown,
          shouldPlaySound: shown,
          shouldSetBadge: false,
        };
      },
    });
  },
};
