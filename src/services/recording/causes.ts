import { MAX_TAKE_MS, MIN_FREE_BYTES } from '@/constants/limits';
import type { Interruption } from './capture';

/** Why the recorder did something that the singer didn't ask for, or refused something they did. */
export type RecorderCause = Interruption | 'no-space' | 'limit' | 'too-short';

export const EXPLANATIONS: Record<RecorderCause, string> = {
  interrupted: 'A call or another app took the microphone. Resume when you are ready.',
  route: 'The microphone or headphones changed. Resume when you are ready.',
  background: 'The app went to the background. Resume when you are ready.',
  stalled: 'The microphone stopped sending sound. Resume to try again.',
  'write-failed': 'No more audio could be written, so the take ended here. Storage may be full.',
  'low-space': 'Storage is nearly full, so the take ended here.',
  'no-space': `Less than ${MIN_FREE_BYTES / 1e6} MB of storage is free. Make some room, then try again.`,
  limit: `The take reached the ${MAX_TAKE_MS / 60_000}-minute limit.`,
  'too-short': 'Too short. A take needs at least 1 second.',
};
