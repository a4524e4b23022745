/* eslint-disable import/namespace -- the rule reads AudioModule from the web build, which has no native classes */
import { AudioModule, type AudioStreamBuffer } from 'expo-audio';
import { Paths } from 'expo-file-system';

import { durationMsOf, endOfSignal, readWavLayout, writeSizes } from '@/audio/wav';
import { RECORDING_RATE_HZ } from '@/constants/limits';

import { audioFile, files } from '@/device/files/files';
import { meter, SILENCE_DB } from './metering';
import { inputWatcher, phoneMicrophone } from './phoneMicrophone';
import type { Capture, CaptureFault, CaptureListener } from './types';

const ROUTE_POLL_MS = 500;
/** A failed write crashes the app, and another app can fill the disk quickly, so every buffer checks for this. */
const LAST_FREE_BYTES = 10_000_000;
/**
 * While a call has the microphone, Android delivers exact zeros, which a live microphone never does for
 * long. The wait allows for phones whose noise gate closes between phrases.
 */
const SILENCED_MS = 3_000;
/** Before a take's first sound, such a gate stays closed for as long as the singer is getting ready. */
const SILENCED_AT_START_MS = 15_000;

function bufferReader(resumed: boolean, listener: CaptureListener): (buffer: AudioStreamBuffer) => void {
  let sampleCount = 0;
  let lastSignalMs = 0;
  return ({ data, sampleRate }) => {
    const samples = new Int16Array(data);
    sampleCount += samples.length;
    const recordedMs = durationMsOf({ sampleCount, rateHz: sampleRate });
    const level = meter(samples);
    if (level.levelDb > SILENCE_DB) lastSignalMs = recordedMs;
    const allowedMs = resumed || lastSignalMs > 0 ? SILENCED_MS : SILENCED_AT_START_MS;
    const silenced = recordedMs - lastSignalMs >= allowedMs;
    listener.onProgress({ recordedMs: silenced ? lastSignalMs : recordedMs, ...level });
    if (silenced) listener.onFault('interrupted');
    else if (Paths.availableDiskSpace < LAST_FREE_BYTES) listener.onFault('low-space');
  };
}

/** Ends a segment where a call took the microphone. A file can't be shortened, so only its header changes. */
async function dropSilencedTail(name: string): Promise<void> {
  const file = await files.audio.open(name, 'write');
  if (!file) return;
  try {
    const layout = await readWavLayout(file);
    const sampleCount = await endOfSignal(file, layout);
    // A size of 0 would be read as a header that a kill left unfinished.
    if (sampleCount === 0) await files.audio.remove(name);
    else await writeSizes(file, { ...layout, sampleCount });
  } finally {
    await file.close();
  }
}

export const microphone = phoneMicrophone(async (name, { resumed = false }, listener): Promise<Capture> => {
  // Never prepared, so it holds no microphone. Only a recorder can list the inputs.
  const probe = new AudioModule.AudioRecorder({ extension: '.wav' });
  const stream = new AudioModule.AudioStream({
    sampleRate: RECORDING_RATE_HZ,
    channels: 1,
    encoding: 'int16',
  });

  function release(): void {
    stream.stop();
    stream.release();
    probe.release();
  }

  try {
    await stream.start();
    await stream.startFileRecordingAsync({ uri: audioFile(name).uri, format: 'wav' });
  } catch (error) {
    release();
    throw error;
  }

  const inputsChanged = inputWatcher(probe);
  let silenced = false;
  const timer = setInterval(() => inputsChanged() && onFault('route'), ROUTE_POLL_MS);
  const buffers = stream.addListener(
    'audioStreamBuffer',
    bufferReader(resumed, { onProgress: (progress) => listener.onProgress(progress), onFault }),
  );

  function unwatch(): void {
    clearInterval(timer);
    buffers.remove();
  }

  function onFault(fault: CaptureFault): void {
    silenced = fault === 'interrupted';
    unwatch();
    listener.onFault(fault);
  }

  return {
    async stop() {
      unwatch();
      // `stop` alone would close the file too, but on the JS thread and hiding any failure.
      await stream.stopFileRecordingAsync().finally(release);
      if (silenced) await dropSilencedTail(name);
    },
  };
});
