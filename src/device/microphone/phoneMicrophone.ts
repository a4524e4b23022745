/** What recording on iOS and on Android have in common. */
import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Linking, Platform } from 'react-native';

import { enterPlaybackMode, enterRecordingMode } from '@/device/audioSession';
import { audioFile, files } from '@/device/files/files';
import type { Permission } from '@/device/types';
import { startFailure } from './startFailure';
import type { Microphone } from './types';

/** Returns a check for whether a headset or microphone has come or gone since this call. */
export function inputWatcher(recorder: AudioRecorder): () => boolean {
  const inputs = (): string =>
    recorder
      .getAvailableInputs()
      .map(({ uid }) => uid)
      .sort()
      .join();
  const atStart = inputs();
  return () => inputs() !== atStart;
}

const permission = async (): Promise<Permission> => (await getRecordingPermissionsAsync()).status;

export function phoneMicrophone(capture: Microphone['start']): Microphone {
  return {
    permission,
    // Even a needless request can send an Android app to the background for a moment.
    requestPermission: async () =>
      (await permission()) === 'granted' ? 'granted' : (await requestRecordingPermissionsAsync()).status,
    openSettings: () => Linking.openSettings(),
    // Android's stream starts no foreground service, so in the background it gets only silence.
    hearsInBackground: Platform.OS === 'ios',
    async start(name, options, listener) {
      // iOS would overwrite the file, and Android would append to it.
      if (audioFile(name).exists) throw new Error(`${name} already holds a recording.`);
      try {
        await enterRecordingMode();
        const { stop } = await capture(name, options, listener);
        let stopped: Promise<void> | undefined;
        return { stop: () => (stopped ??= stop()) };
      } catch (cause) {
        await files.audio.remove(name);
        throw startFailure(cause);
      }
    },
    release: enterPlaybackMode,
  };
}
