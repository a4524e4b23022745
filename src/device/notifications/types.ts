import type { Permission, Unsubscribe } from '@/device/types';

export interface Scheduler {
  /** Asks the user when they have not yet been asked. */
  permission(): Promise<Permission>;
  /** Never asks. */
  isAllowed(): Promise<boolean>;
  /** Where the permission can change while the app stays in front, as in a browser. */
  onPermissionChange?(listener: () => void): void;
  /**
   * Where reminders come late without the user's leave, opens the system's page for it and resolves on their
   * return. It applies to reminders scheduled afterwards.
   */
  askForExactTime?(): Promise<unknown>;
  /** `time` is local HH:mm; weekdays run from 1 (Monday) to 7 (Sunday). Replaces any earlier schedule. */
  schedule(time: string, weekdays: number[]): Promise<string[]>;
  /** Also cancels reminders missing from `ids`, as after a kill before their ids were stored. */
  cancel(ids: string[]): Promise<void>;
  /** Shows a message now, in place of the last one, if notifications are allowed. It never asks. */
  notify(message: { title: string; body: string }): Promise<void>;
  /** Takes that message down. */
  withdraw(): Promise<void>;
  /** For taps on reminders. Also called for a tap that launched the app. */
  onTap(listener: () => void): Unsubscribe;
  /** While quiet, a reminder that falls due makes no sound and shows no banner. */
  setQuiet(quiet: boolean): void;
  /** True where reminders fire only while the app is open. */
  readonly needsOpenApp: boolean;
}
