import { type AudioMode, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Given whole every time: a field that is left out goes back to its native default. */
const PLAYBACK: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

let recording = false;

async function enterMode(allowsRecording: boolean): Promise<void> {
  recording = allowsRecording;
  // Android's defaults are this mode already, and setting one there turns the speakerphone on, even in a call.
  if (Platform.OS === 'ios') await setAudioModeAsync({ ...PLAYBACK, allowsRecording });
}

export const enterRecordingMode = (): Promise<void> => enterMode(true);
export const enterPlaybackMode = (): Promise<void> => enterMode(false);

/** Recording mode plays too, and leaving it would stop the recorder. */
export async function allowPlayback(): Promise<void> {
  if (!recording) await enterPlaybackMode();
}
