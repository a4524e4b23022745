/* eslint-disable import/namespace -- the rule reads AudioModule from the web build, which has no native classes */
import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  type RecordingOptions,
} from 'expo-audio';

import { RECORDING_RATE_HZ } from '@/constants/limits';

import { SILENCE_DB } from './metering';
import { inputWatcher, phoneMicrophone } from './phoneMicrophone';
import { keepSpareCopy } from './spareCopy';
import type { Capture, CaptureFault, CaptureListener } from './types';

const POLL_MS = 100;
/** iOS meters only average power. A voice peaks some 9 dB above its average, so here it starts to clip. */
const TOO_LOUD_DB = -9;

/** A recorder that falls this far behind the clock between two polls was stopped meanwhile. */
const MAX_LAG_MS = 1_000;

const BUILT_IN = 'MicrophoneBuiltIn';
const BLUETOOTH = 'BluetoothHFP';

const LINEAR_PCM = {
  outputFormat: IOSOutputFormat.LINEARPCM,
  audioQuality: AudioQuality.MAX,
  linearPCMBitDepth: 16,
  linearPCMIsBigEndian: false,
  linearPCMIsFloat: false,
};

function optionsFor(name: string): Partial<RecordingOptions> {
  return {
    directory: 'document',
    fileName: name.replace(/\.wav$/, ''),
    extension: name.endsWith('.wav') ? '.wav' : '',
    sampleRate: RECORDING_RATE_HZ,
    numberOfChannels: 1,
    bitRate: RECORDING_RATE_HZ * 16,
    isMeteringEnabled: true,
    // The constructor reads the format from the top level, and `prepareToRecordAsync` from `ios`.
    ...LINEAR_PCM,
    ios: LINEAR_PCM,
  };
}

/**
 * A Bluetooth headset records at call quality, so a take uses the phone's microphone. A warm-up uses the
 * headset's, because the tones go wherever the input is. Returns the inputs that may now be current:
 * the switch takes a moment.
 */
async function chooseInput(recorder: AudioRecorder, withTones: boolean): Promise<string[]> {
  const [avoided, wanted] = withTones ? [BUILT_IN, BLUETOOTH] : [BLUETOOTH, BUILT_IN];
  const current = await recorder.getCurrentInput();
  const better =
    current.type === avoided && recorder.getAvailableInputs().find(({ type }) => type === wanted);
  if (!better) return [current.uid];
  recorder.setInput(better.uid);
  return [current.uid, better.uid];
}

/**
 * Returns a check for whether the recorder has missed time since the last check. A call can suspend an app
 * in the background before it polls, and expo-audio restarts the recorder by itself when the call ends.
 */
function lagWatcher(recorder: AudioRecorder): () => boolean {
  const lagMs = (): number => performance.now() - recorder.currentTime * 1000;
  let lastMs = lagMs();
  return () => {
    const beforeMs = lastMs;
    lastMs = lagMs();
    return lastMs - beforeMs > MAX_LAG_MS;
  };
}

/** The system pauses and reroutes a recorder without an event, so it is polled. Returns how to stop that. */
function watch(recorder: AudioRecorder, inputs: string[], listener: CaptureListener): () => void {
  const inputsChanged = inputWatcher(recorder);
  const missedTime = lagWatcher(recorder);
  let recordedMs = 0;
  let watching = true;

  async function findFault(): Promise<CaptureFault | null> {
    // `getStatus().isRecording` and `.durationMillis` are the library's own bookkeeping, not the recorder's.
    if (!recorder.isRecording || missedTime()) return 'interrupted';
    return inputsChanged() || !inputs.includes((await recorder.getCurrentInput()).uid) ? 'route' : null;
  }

  async function poll(): Promise<void> {
    // `getCurrentInput` throws when no input is left.
    const fault = await findFault().catch(() => 'route' as const);
    if (fault) return fail(fault);
    const nowMs = watching ? Math.round(recorder.currentTime * 1000) : 0;
    if (nowMs <= recordedMs) return;
    recordedMs = nowMs;
    const levelDb = recorder.getStatus().metering ?? SILENCE_DB;
    listener.onProgress({ recordedMs, levelDb, tooLoud: levelDb > TOO_LOUD_DB });
  }

  function fail(fault: CaptureFault): void {
    if (!watching) return;
    unwatch();
    listener.onFault(fault);
  }

  function unwatch(): void {
    watching = false;
    clearInterval(timer);
    finishes.remove();
  }

  const timer = setInterval(poll, POLL_MS);
  const finishes = recorder.addListener('recordingStatusUpdate', ({ hasError, mediaServicesDidReset }) =>
    fail(hasError && !mediaServicesDidReset ? 'write-failed' : 'interrupted'),
  );
  return unwatch;
}

export const microphone = phoneMicrophone(async (name, { withTones }, listener): Promise<Capture> => {
  const options = optionsFor(name);
  const recorder = new AudioModule.AudioRecorder(options);
  try {
    await recorder.prepareToRecordAsync(options);
    const inputs = await chooseInput(recorder, withTones);
    recorder.record();
    if (!recorder.isRecording) throw new Error('The recorder did not start.');
    const unwatch = watch(recorder, inputs, listener);
    const restoreIfEmptied = keepSpareCopy(name);
    return {
      stop() {
        unwatch();
        // A recorder that lives on would empty its file when the system's media services restart.
        return recorder
          .stop()
          .finally(() => recorder.release())
          .finally(restoreIfEmptied);
      },
    };
  } catch (error) {
    recorder.release();
    throw error;
  }
});
