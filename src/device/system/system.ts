import { randomUUID } from 'expo-crypto';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, type AppStateStatus } from 'react-native';

import type { Unsubscribe } from '@/device/types';
import type { System } from './types';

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
    const held = activateKeepAwakeAsync(tag);
    held.catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },
  haptic() {
    impactAsync().catch(ignore);
  },
  newId: () => randomUUID(),
};
