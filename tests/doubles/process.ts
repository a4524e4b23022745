/** The app's process: what a kill ends, and the faults that can strike a write. */
import { Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

type Hook = () => void;
const resetHooks: Hook[] = [];
const killHooks: Hook[] = [];

export const app = {
  /** Goes up at each kill, so that answers meant for an earlier launch are dropped. */
  launch: 0,
  /** True from a kill until the dead launch's code has run out. */
  dying: false,
  steps: [] as string[],
  fault: null as { step: number; by: 'kill' | 'failure' } | null,
};

/** State that goes back to `initial()` before each test. */
export function lasting<T extends object>(initial: () => T): T {
  const state = initial();
  resetHooks.push(() => Object.assign(state, initial()));
  return state;
}

/** State that a kill resets as well. */
export function volatile<T extends object>(initial: () => T): T {
  const state = initial();
  onKill(() => Object.assign(state, initial()));
  return state;
}

export const onKill = (hook: Hook) => void killHooks.push(hook);

export function die() {
  app.launch++;
  app.dying = true;
  app.fault = null;
  for (const hook of killHooks) hook();
}

export function resetLastingState() {
  app.steps = [];
  for (const hook of resetHooks) hook();
}

/** Call before each change to storage. Returns false when the process is dead and the change must not happen. */
export function storageStep(description: string) {
  if (app.dying) return false;
  app.steps.push(description);
  if (app.fault?.step !== app.steps.length) return true;
  const { by } = app.fault;
  app.fault = null;
  if (by === 'failure') throw new Error(`Disk I/O error (${description})`);
  die();
  return false;
}

/** An async native call. It takes effect after the caller yields, and a killed process never hears back. */
export async function native<T>(work: () => T): Promise<T> {
  const { launch } = app;
  const survive = () => (app.dying || app.launch !== launch ? new Promise<never>(() => {}) : null);
  await survive();
  // Again, for a kill that came while the first check yielded.
  await survive();
  try {
    return work();
  } finally {
    await survive();
  }
}

/** Events from native code arrive later, and only at the launch that was running. */
export class Emitter {
  private listeners = new Set<{ event: string; listener: (payload: any) => void }>();

  addListener(event: string, listener: (payload: any) => void) {
    const entry = { event, listener };
    if (!app.dying) this.listeners.add(entry);
    return { remove: () => void this.listeners.delete(entry) };
  }

  emit(event: string, payload?: unknown) {
    const { launch } = app;
    void Promise.resolve().then(() => {
      for (const entry of [...this.listeners]) {
        if (app.launch === launch && entry.event === event && this.listeners.has(entry))
          entry.listener(payload);
      }
    });
  }
}

/** Like Expo's shared objects, it throws at any use after `release`. */
export class SharedObject extends Emitter {
  private released = false;

  protected use() {
    if (this.released) throw new Error('Cannot use a shared object that was already released');
  }

  release() {
    this.released = true;
  }
}
