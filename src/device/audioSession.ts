import { type AudioMode, setAudioModeAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';

/** Given whole every time: a field that is left out goes back to its native default. */
const PLAYBACK: AudioMode = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
};

/** A take, and a warm-up's tones, go on behind another app, and leave that app's backing track playing. */
const RECORDING: AudioMode = {
  ...PLAYBACK,
  interruptionMode: 'mixWithOthers',
  allowsRecording: true,
  allowsBackgroundRecording: true,
  shouldPlayInBackground: true,
};

/** For a take that ends in the background, where iOS lets no app interrupt another. */
const PLAYBACK_BEHIND: AudioMode = { ...PLAYBACK, interruptionMode: 'mixWithOthers' };

let recording = false;

async function enterMode(mode: AudioMode): Promise<void> {
  recording = mode === RECORDING;
  // Android needs no mode, and setting one there turns the speakerphone on, even in a call.
  if (Platform.OS === 'ios') await setAudioModeAsync(mode);
}

export const enterRecordingMode = (): Promise<void> => enterMode(RECORDING);
export const enterPlaybackMode = (): Promise<void> =>
  enterMode(AppState.currentState === 'background' ? PLAYBACK_BEHIND : PLAYBACK);

/** Recording mode plays too, and leaving it would stop the recorder. */
export async function allowPlayback(): Promise<void> {
  if (!recording) await enterPlaybackMode();
}
