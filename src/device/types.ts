/** What the app needs from the machine it runs on. Each subject's interface is beside its platform twins. */
import type { Files } from './files/types';
import type { Microphone } from './microphone/types';
import type { Scheduler } from './notifications/types';
import type { Speaker } from './player/types';
import type { SqlConnection } from './sqlite/types';
import type { Network, System } from './system/types';

export type Unsubscribe = () => void;
export type Permission = 'granted' | 'denied' | 'undetermined';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Once this resolves, no kill brings the value back. */
  removeItem(key: string): Promise<void>;
}

export interface Device {
  files: Files;
  microphone: Microphone;
  speaker: Speaker;
  /** Rejects with a message for the user when the database can't be opened. May be called again. */
  openSql(): Promise<SqlConnection>;
  keyValue: KeyValueStore;
  scheduler: Scheduler;
  network: Network;
  system: System;
}
