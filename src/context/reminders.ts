import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Reminder, Reminders } from '@/services/reminders';
import { useJournal } from './journal';

export interface ReminderSetting {
  reminder: Reminder;
  change: Reminders['change'];
  /** True where reminders fire only while the app is open. */
  needsOpenApp: boolean;
}

export function useReminderSetting(): ReminderSetting {
  const { reminders, device } = useJournal();
  const reminder = useStore(reminders.state);
  return { reminder, change: reminders.change, needsOpenApp: device.scheduler.needsOpenApp };
}

/** Listens while there is a listener. A tap that launched the app goes to the first one. */
export function useReminderTap(listener: (() => void) | null): void {
  const { scheduler } = useJournal().device;
  useEffect(() => (listener ? scheduler.onTap(listener) : undefined), [scheduler, listener]);
}
