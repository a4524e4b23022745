import type { Unsubscribe } from '@/device/types';

export interface Network {
  isOnline(): Promise<boolean>;
  onReconnect(listener: () => void): Unsubscribe;
}

export interface System {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  isInBackground(): boolean;
  /** Neither this nor `haptic` ever throws. */
  keepAwake(awake: boolean): void;
  haptic(): void;
  newId(): string;
}
