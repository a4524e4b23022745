import { randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Settings } from 'luxon';
import { AppState, type AppStateStatus, Vibration } from 'react-native';

import type { Unsubscribe } from '@/device/types';
import { CurrentZone } from './timeZone';
import type { System } from './types';

Settings.defaultZone = new CurrentZone();

/** Wait, buzz, wait, buzz. */
const TWO_BUZZES_MS = [0, 300, 150, 300];

/** Haptics and wake locks are comforts, which a device or a browser is free to refuse. */
const ignore = (): void => {};

let holdCount = 0;

function onState(wanted: AppStateStatus, listener: () => void): Unsubscribe {
  const changes = AppState.addEventListener('change', (state) => state === wanted && listener());
  return () => changes.remove();
}

export const system: System = {
  onForeground: (listener) => onState('active', listener),
  // Not iOS's 'inactive': under Control Centre or a banner the microphone keeps running.
  onBackground: (listener) => onState('background', listener),
  isInBackground: () => AppState.currentState === 'background',
  stayAwake() {
    const tag = `hold-${++holdCount}`;
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(ignore);
    let held = hold();
    // A browser lets go of the lock when the page is hidden.
    const unwatch = onState('active', () => (held = held.then(hold)));
    return () => {
      unwatch();
      held.then(() => deactivateKeepAwake(tag)).catch(ignore);
    };
  },
  haptic() {
    impactAsync().catch(ignore);
  },
  vibrate: () => Vibration.vibrate(TWO_BUZZES_MS),
  newId: () => randomUUID(),
};
