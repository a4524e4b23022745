import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { clockTime, REMINDER, reminderId } from './reminder';
import type { Scheduler } from './types';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Practice reminders',
    importance: AndroidImportance.HIGH,
  });
}

function scheduleWeekly(time: string, weekday: number): Promise<string> {
  return scheduleNotificationAsync({
    identifier: reminderId(weekday),
    content: { ...REMINDER, sound: true },
    trigger: {
      type: SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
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
    await createChannel();
    // Android says "denied" before it has ever asked, so `canAskAgain` decides.
    const current = await getPermissionsAsync();
    const shouldAsk = !current.granted && current.canAskAgain;
    return (shouldAsk ? await requestPermissionsAsync() : current).status;
  },

  askForExactTime: Platform.OS === 'android' ? requestExactAlarmPermissionsAsync : undefined,

  async schedule(time, weekdays) {
    await createChannel();
    await cancelAllScheduledNotificationsAsync();
    return Promise.all(weekdays.map((weekday) => scheduleWeekly(time, weekday)));
  },

  cancel: () => cancelAllScheduledNotificationsAsync(),

  onTap(listener) {
    const tapped = (): void => {
      clearLastNotificationResponse();
      listener();
    };
    const taps = addNotificationResponseReceivedListener(tapped);
    if (getLastNotificationResponse()) tapped();
    return () => taps.remove();
  },

  setQuiet(quiet) {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: !quiet,
        shouldShowList: !quiet,
        shouldPlaySound: !quiet,
        shouldSetBadge: false,
      }),
    });
  },
};
