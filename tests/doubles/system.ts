/** AppState, Vibration, the screen reader, expo-haptics, expo-keep-awake and expo-crypto. */
import { hardware } from './audio/hardware';
import { Emitter, lasting, native, volatile } from './process';

export const counts = lasting(() => ({ haptics: 0, vibrations: 0, ids: 0 }));
export const running = volatile(() => ({ events: new Emitter(), wakeLocks: new Set<string>() }));

export const AppState = {
  get currentState() {
    return hardware.inBackground ? 'background' : 'active';
  },
  addEventListener: (event: string, listener: (state: string) => void) =>
    running.events.addListener(event, listener),
};

export const Vibration = { vibrate: () => void counts.vibrations++ };

export const screenReader = lasting(() => ({ said: [] as string[] }));

export const impactAsync = () => native(() => void counts.haptics++);

export const activateKeepAwakeAsync = (tag: string) => native(() => void running.wakeLocks.add(tag));

export const deactivateKeepAwake = (tag: string) =>
  native(() => {
    if (!running.wakeLocks.delete(tag)) throw new Error(`The wake lock ${tag} is not active`);
  });

/** Repeatable, and like real ones in no useful order. */
export function randomUUID() {
  const scrambled = (Math.imul(++counts.ids, 0x9e3779b1) >>> 0).toString(16).padStart(8, '0');
  return `${scrambled}-0000-4000-8000-${String(counts.ids).padStart(12, '0')}`;
}
