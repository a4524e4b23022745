import { device } from '@/device';
import type { CaptureFault, CaptureProgress } from '@/device/microphone/types';

/** Starts a segment and collects what its listener is told. */
export async function startCapture(name: string, options = { withTones: false }) {
  const progress: CaptureProgress[] = [];
  const faults: CaptureFault[] = [];
  await device.microphone.requestPermission();
  const { stop } = await device.microphone.start(name, options, {
    onProgress: (update) => progress.push(update),
    onFault: (fault) => faults.push(fault),
  });
  return { stop, progress, faults };
}
