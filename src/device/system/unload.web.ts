import type { Unsubscribe } from '@/device/types';

/** Has the browser ask before a reload, a close, or a Back that leads out of the app. */
export function askBeforeUnload(): Unsubscribe {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
