import { type AudioMode, setAudioModeAsync } from 'expo-audio';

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

export function enterRecordingMode(): Promise<void> {
  recording = true;
  return setAudioModeAsync({ ...PLAYBACK, allowsRecording: true });
}

export function enterPlaybackMode(): Promise<void> {
  recording = false;
  return setAudioModeAsync(PLAYBACK);
}

/** Recording mode plays too, and leaving it would stop the recorder. */
export async function allowPlayback(): Promise<void> {
  if (!recording) await enterPlaybackMode();
}
