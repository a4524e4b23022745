import type { Unsubscribe } from '@/device/types';

/** A phone has no page to unload. */
export const askBeforeUnload = (): Unsubscribe => () => {};
