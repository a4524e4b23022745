import type { Subscription } from './billing/subscription';
import type { Outbox } from './feedback/outbox';
import type { Habit } from './habit';
import type { Recorder } from './recording/recorder';
import type { Reminders } from './reminders';
import type { StoredValue } from './storedValue';
import type { Studio } from './studio/studio';
import type { Archive } from './takes/archive';
import type { Marks } from './takes/marks';
import type { WarmUps } from './warmUps';
import type { Wipe } from './wipe';

export interface Services {
  archive: Archive;
  marks: Marks;
  recorder: Recorder;
  studio: Studio;
  habit: Habit;
  subscription: Subscription;
  reminders: Reminders;
  warmUps: WarmUps;
  outbox: Outbox;
  onboarded: StoredValue<boolean>;
  wipe: Wipe;
  /** The follow-up to a new take. Never rejects. */
  afterSave(takeId: string): Promise<void>;
}
