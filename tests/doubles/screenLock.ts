/** Auto-lock: the screen goes dark after a time with no touch and no wake lock. */
import { hardware } from './audio/hardware';
import { lasting } from './process';
import { running } from './system';

export const screenLock = lasting(() => ({ afterMs: Infinity, idleMs: 0, locked: false }));

/** Lets `ms` pass untouched. True if the screen locks now. */
export function idle(ms: number) {
  screenLock.idleMs = running.wakeLocks.size > 0 || hardware.inBackground ? 0 : screenLock.idleMs + ms;
  return screenLock.idleMs >= screenLock.afterMs;
}
