/** expo-audio. */
import { permissionResponse, promptFor } from '../permissions';
import { isIos, native } from '../process';
import { DEFAULT_MODE, hardware, session } from './hardware';
import { AudioPlayer } from './player';
import { AudioRecorder } from './recorder';
import { AudioStream } from './stream';

export const AudioModule = { AudioRecorder, AudioStream };
export const AudioQuality = { MAX: 127 };
export const IOSOutputFormat = { LINEARPCM: 'lpcm' };

export const createAudioPlayer = (
  { uri }: { uri: string },
  { updateInterval = 500, keepAudioSessionActive = false } = {},
) => new AudioPlayer(uri, updateInterval, keepAudioSessionActive);

/** Fields that are left out go back to their defaults. Android has no recording mode. */
export const setAudioModeAsync = (fields: Partial<typeof DEFAULT_MODE>) =>
  native(() => {
    if (!isIos) return void (hardware.speakerphone = true);
    const mode = { ...DEFAULT_MODE, ...fields };
    if (mode.allowsRecording && !mode.playsInSilentMode) {
      throw new Error('playsInSilentMode == false and allowsRecording == true cannot be set on iOS');
    }
    session.mode = mode;
    for (const component of session.components) component.onModeChange?.();
  });

export const getRecordingPermissionsAsync = () => native(() => permissionResponse('microphone'));

export const requestRecordingPermissionsAsync = () =>
  native(() => {
    promptFor('microphone');
    return permissionResponse('microphone');
  });
