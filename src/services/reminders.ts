import type { StoreApi } from 'zustand/vanilla';
import type { Device } from '@/device/types';
import { warnAndCarryOn } from '@/utils/errors';
import { FRESH, type Stored } from './storedSchema';
import { loadStored } from './storedValue';

export type Reminder = Stored<'reminder'>;

export interface Reminders {
  state: StoreApi<Reminder>;
  /** Rejects, with the reminder turned off, when notifications are not allowed. */
  change(edit: (reminder: Reminder) => Partial<Reminder>): Promise<void>;
  /**
   * Makes the system's schedule match the stored reminder, after a change of time zone or a kill. It never
   * asks for permission, and rejects like `change` if that was taken away.
   */
  renew(): Promise<void>;
  reset(): Promise<void>;
}

const NOT_ALLOWED = 'Notifications are off for this app, so it can’t remind you. Allow them, then try again.';

export async function loadReminders({ keyValue, scheduler }: Device): Promise<Reminders> {
  const { state, update } = await loadStored(keyValue, 'reminder');

  /** Resolves to whether it turned the reminder on. */
  async function apply(edit: (reminder: Reminder) => Partial<Reminder>): Promise<boolean> {
    let refused = false;
    let turnedOn = false;
    await update(async (old) => {
      const wanted = { ...old, ...edit(old), scheduledIds: [] };
      if (wanted.weekdays.length === 0) throw new Error('Keep at least one day, or turn the reminder off.');
      refused = wanted.enabled && (await scheduler.permission()) !== 'granted';
      await scheduler.cancel(old.scheduledIds);
      if (refused || !wanted.enabled) return { ...wanted, enabled: false };
      turnedOn = !old.enabled;
      return { ...wanted, scheduledIds: await scheduler.schedule(wanted.time, wanted.weekdays) };
    });
    if (refused) throw new Error(NOT_ALLOWED);
    return turnedOn;
  }

  async function renew(): Promise<void> {
    let revoked = false;
    await update(async (reminder) => {
      revoked = reminder.enabled && !(await scheduler.isAllowed());
      if (reminder.enabled && !revoked) await scheduler.schedule(reminder.time, reminder.weekdays);
      else await scheduler.cancel(reminder.scheduledIds);
      return revoked ? { ...reminder, enabled: false, scheduledIds: [] } : reminder;
    });
    if (revoked) throw new Error(NOT_ALLOWED);
  }

  return {
    state,
    async change(edit) {
      // The reminder is stored first, because the singer may not come back from the system's page.
      if (!(await apply(edit)) || !scheduler.askForExactTime) return;
      await scheduler.askForExactTime().catch(warnAndCarryOn('asking for exact alarms'));
      await renew();
    },
    renew,
    reset: () =>
      update(async ({ scheduledIds }) => {
        await scheduler.cancel(scheduledIds);
        return FRESH.reminder;
      }),
  };
}
