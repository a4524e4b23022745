import type { Device } from '@/device/types';
import { warnAndCarryOn } from '@/utils/errors';
import { EXPLANATIONS } from './causes';
import type { Recorder } from './types';

/** A singer who is in another app when the take pauses or ends would otherwise sing on to nobody. */
export function alertWhenAway({ system, scheduler }: Device, state: Recorder['state']): void {
  let notified = false;
  state.subscribe(({ phase, cause }, before) => {
    if (before.phase !== 'recording' || !cause || !system.isInBackground()) return;
    const title = phase === 'paused' ? 'Recording paused' : 'Recording stopped';
    system.vibrate();
    scheduler.notify({ title, body: EXPLANATIONS[cause] }).catch(warnAndCarryOn('notifying the singer'));
    notified = true;
  });
  system.onForeground(() => {
    if (notified) scheduler.withdraw().catch(warnAndCarryOn('withdrawing a notification'));
    notified = false;
  });
}
