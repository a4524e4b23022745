/* eslint-disable import/namespace -- the rule reads AudioModule from the web build, which has no native classes */
import { AudioModule, type AudioStreamBuffer } from 'expo-audio';

import { RECORDING_RATE_HZ } from '@/constants/limits';
import { durationMsOf, endOfSignal, readWavLayout, writeSizes } from '@/utils/wav';

import { audioFile, files } from './files';
import { meter, SILENCE_DB } from './metering';
import { inputWatcher, phoneMicrophone } from './phone-microphone';
import type { Capture, CaptureFault, CaptureListener } from './types';

const ROUTE_POLL_MS = 500;
/**
 * While a call has the microphone, Android delivers exact zeros, which a live microphone never does for
 * long. The wait allows for phones whose noise gate closes between phrases.
 */
const SILENCED_MS = 3_000;

function bufferReader(listener: CaptureListener): (buffer: AudioStreamBuffer) => void {
  let sampleCount = 0;
  let lastSignalMs = Infinity;
  return ({ data, sampleRate }) => {
    const samples = new Int16Array(data);
    sampleCount += samples.length;
    const recordedMs = durationMsOf({ sampleCount, rateHz: sampleRate });
    const level = meter(samples);
    if (level.levelDb > SILENCE_DB) lastSignalMs = recordedMs;
    const silenced = recordedMs - lastSignalMs >= SILENCED_MS;
    listener.onProgress({ recordedMs: silenced ? lastSignalMs : recordedMs, ...level });
    if (silenced) listener.onFault('interrupted');
  };
}

/** Ends a segment where a call took the microphone. A file can't be shortened, so only its header changes. */
async function dropSilencedTail(name: string): Promise<void> {
  const file = await files.audio.open(name, 'write');
  if (!file) return;
  try {
    const layout = await readWavLayout(file);
    await writeSizes(file, { ...layout, sampleCount: await endOfSignal(file, layout) });
  } finally {
    await file.close();
  }
}

export const microphone = phoneMicrophone(async (name, _options, listener): Promise<Capture> => {
  const stream = new AudioModule.AudioStream({
    sampleRate: RECORDING_RATE_HZ,
    channels: 1,
    encoding: 'int16',
  });
  try {
    await stream.start();
    await stream.startFileRecordingAsync({ uri: audioFile(name).uri, format: 'wav' });
  } catch (error) {
    stream.stop();
    stream.release();
    throw error;
  }

  // Never prepared, so it holds no microphone. Only a recorder can list the inputs.
  const probe = new AudioModule.AudioRecorder({ extension: '.wav' });
  const inputsChanged = inputWatcher(probe);
  let silenced = false;
  const timer = setInterval(() => inputsChanged() && onFault('route'), ROUTE_POLL_MS);
  const buffers = stream.addListener(
    'audioStreamBuffer',
    bufferReader({ onProgress: (progress) => listener.onProgress(progress), onFault }),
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
      try {
        // `stop` alone would close the file too, but on the JS thread and hiding any failure.
        await stream.stopFileRecordingAsync();
      } finally {
        stream.stop();
        stream.release();
        probe.release();
      }
      if (silenced) await dropSilencedTail(name);
    },
  };
});
