import { DateTime } from 'luxon';

import { warnAndCarryOn } from '@/utils/errors';
import { clockTime, MESSAGE_ID, REMINDER, reminderId } from './reminder';
import type { Scheduler } from './types';

/** One long timer would run late after the computer sleeps or its clock changes, so the clock is polled. */
const POLL_MS = 1_000;

const tapListeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;
let quiet = false;
let message: Notification | undefined;

const isAllowed = async (): Promise<boolean> => window.Notification?.permission === 'granted';

function show(weekday: number): void {
  const notification = new Notification(REMINDER.title, { body: REMINDER.body, tag: reminderId(weekday) });
  notification.onclick = () => {
    window.focus();
    notification.close();
    for (const listener of tapListeners) listener();
  };
}

export const scheduler: Scheduler = {
  needsOpenApp: true,

  async permission() {
    // Safari on an iPhone has no notifications outside an installed app.
    if (!('Notification' in window)) return 'denied';
    const answer = await Notification.requestPermission();
    return answer === 'default' ? 'undetermined' : answer;
  },

  isAllowed,

  onPermissionChange(listener) {
    navigator.permissions
      .query({ name: 'notifications' })
      .then((status) => status.addEventListener('change', listener), warnAndCarryOn('watching a permission'));
  },

  async schedule(time, weekdays) {
    clearInterval(timer);
    let checked = DateTime.now();
    timer = setInterval(() => {
      const now = DateTime.now();
      const due = now.startOf('day').set(clockTime(time));
      const fellDue = checked < due && due <= now && weekdays.includes(now.weekday);
      checked = now;
      if (fellDue && !quiet) show(now.weekday);
    }, POLL_MS);
    return weekdays.map(reminderId);
  },

  cancel: async () => clearInterval(timer),

  async notify({ title, body }) {
    if (!(await isAllowed())) return;
    message = new Notification(title, { body, tag: MESSAGE_ID });
    message.onclick = () => window.focus();
  },

  withdraw: async () => message?.close(),

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  setQuiet(value) {
    quiet = value;
  },
};
