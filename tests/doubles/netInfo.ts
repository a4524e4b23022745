/** NetInfo. */
import { Emitter, lasting, native, volatile } from './process';

export const connectivity = lasting(() => ({ online: true, probes: 0 }));
const running = volatile(() => ({ events: new Emitter() }));

/** The app configures this once, on import, so it outlasts tests and kills. */
let shouldProbe = () => true;

function state() {
  const probed = connectivity.online && shouldProbe();
  if (probed) connectivity.probes++;
  return { isConnected: connectivity.online, isInternetReachable: probed };
}

export function setOnline(online: boolean) {
  connectivity.online = online;
  running.events.emit('change', state());
}

export default {
  configure({ reachabilityShouldRun = () => true }) {
    shouldProbe = reachabilityShouldRun;
  },
  refresh: () =>
    native(() => {
      running.events.emit('change', state());
      return state();
    }),
  /** A new listener is told the present state. */
  addEventListener(listener: (now: ReturnType<typeof state>) => void) {
    listener(state());
    return running.events.addListener('change', listener).remove;
  },
};
