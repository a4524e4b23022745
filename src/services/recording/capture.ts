import type { CaptureFault, CaptureOptions, CaptureProgress } from '@/device/microphone/types';
import type { Device } from '@/device/types';

const STALL_CHECK_MS = 500;
/** Silent checks in a row. Counting them, not clock time, keeps a busy JS thread from looking like a stall. */
const STALL_CHECKS = 3;
/** A Bluetooth microphone can take this long to deliver its first audio. */
const FIRST_AUDIO_CHECKS = 6;

export type Interruption = CaptureFault | 'background' | 'stalled';

export interface SegmentListener {
  onProgress(progress: CaptureProgress): void;
  onInterrupted(cause: Interruption): void;
}

/** Records one unbroken stretch, and watches for everything that ends it early. Resolves to its stop. */
export async function recordSegment(
  { microphone, system }: Device,
  name: string,
  options: CaptureOptions,
  listener: SegmentListener,
): Promise<() => Promise<void>> {
  let checksLeft = FIRST_AUDIO_CHECKS;
  const capture = await microphone.start(name, options, {
    onProgress(progress) {
      checksLeft = STALL_CHECKS;
      listener.onProgress(progress);
    },
    onFault: listener.onInterrupted,
  });
  const watchdog = setInterval(() => {
    if (--checksLeft === 0) listener.onInterrupted('stalled');
  }, STALL_CHECK_MS);
  const onBackground = (): void => {
    if (!microphone.hearsInBackground) listener.onInterrupted('background');
  };
  const unwatch = system.onBackground(onBackground);
  // The app may have left the screen while the microphone was opening.
  if (system.isInBackground()) onBackground();
  const letSleep = system.stayAwake();

  return () => {
    clearInterval(watchdog);
    unwatch();
    letSleep();
    return capture.stop();
  };
}
