import type { Unsubscribe } from '@/device/types';

export interface Network {
  isOnline(): Promise<boolean>;
  onReconnect(listener: () => void): Unsubscribe;
}

export interface System {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  isInBackground(): boolean;
  /** Keeps the screen from locking until every caller has let go. Neither this nor `haptic` ever throws. */
  stayAwake(): () => void;
  haptic(): void;
  /** Strong enough to be felt by someone who is not looking. */
  vibrate(): void;
  newId(): string;
}
