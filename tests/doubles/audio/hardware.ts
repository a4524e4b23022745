/** The microphone, the audio route and the audio session, as expo-audio's classes see them. */
import { permissions } from '../permissions';
import { isIos, lasting, volatile } from '../process';

/** A sample from −1 to 1 at a time in seconds. */
export type Signal = (seconds: number) => number;

const INPUTS = {
  builtIn: { uid: 'built-in', name: 'Phone', type: 'MicrophoneBuiltIn' },
  wired: { uid: 'wired', name: 'Headset', type: isIos ? 'MicrophoneWired' : 'MicrophoneHeadset' },
  bluetooth: { uid: 'bluetooth', name: 'Earbuds', type: isIos ? 'BluetoothHFP' : 'BluetoothSCO' },
};
export type Route = keyof typeof INPUTS;

export const hardware = lasting(() => ({
  route: 'builtIn' as Route,
  speakerphone: false,
  stalled: false,
  inBackground: false,
  /** How long iOS lets an app in the background run on after its audio has stopped. */
  suspendsAfterMs: 1_000,
  /** Android has destroyed the app's activity, and kept its process. */
  noActivity: false,
  /** What a call leaves an Android stream with, or null outside a call. */
  call: null as 'zeros' | 'nothing' | null,
  /** Null gives the rate that was asked for. */
  rateHz: null as number | null,
  /** Another app is playing a backing track. */
  backingTrack: false,
  /** What the library throws when it is next asked to open the microphone. */
  startFailure: null as string | null,
}));

export const DEFAULT_MODE = {
  playsInSilentMode: !isIos,
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
};

/** What the system can do to a live native object. */
export interface Component {
  /** Time passes from `fromMs` to `toMs` of `signal`. */
  advance(signal: Signal, fromMs: number, toMs: number): void;
  pauseForSystem?(): void;
  resumeAfterSystemPause?(): void;
  onModeChange?(): void;
  onHeadsetRemoved?(): void;
  onMediaServicesReset?(): void;
  readonly capturing?: boolean;
}

export const session = volatile(() => ({
  mode: DEFAULT_MODE,
  preferredInput: null as string | null,
  components: new Set<Component>(),
  capturedAt: -Infinity,
}));

/** After OnAppEntersBackground and OnAppEntersForeground: the mode says what is left to run. */
export function moveAudio(toBackground: boolean) {
  const { allowsBackgroundRecording, shouldPlayInBackground } = session.mode;
  for (const component of [...session.components]) {
    if ('capturing' in component ? allowsBackgroundRecording : shouldPlayInBackground) continue;
    if (toBackground) component.pauseForSystem?.();
    else component.resumeAfterSystemPause?.();
  }
}

/** In the background Android runs no timers, and iOS runs them only while the app records, and a moment more. */
export function isSuspended() {
  if ([...session.components].some(({ capturing }) => capturing)) session.capturedAt = Date.now();
  return hardware.inBackground && !(isIos && Date.now() - session.capturedAt <= hardware.suspendsAfterMs);
}

export function checkStart() {
  if (hardware.startFailure) throw new Error(hardware.startFailure);
}

export const availableInputs = () => [...new Set([INPUTS.builtIn, INPUTS[hardware.route]])];

export const currentInput = () =>
  availableInputs().find(({ uid }) => uid === session.preferredInput) ?? INPUTS[hardware.route];

export function checkPermission() {
  if (permissions.microphone.status !== 'granted')
    throw new Error('Recording permission has not been granted');
}

// Globals are slow to reach from inside jest's sandbox, and this runs for every sample.
const { round } = Math;

export function sample(signal: Signal, fromMs: number, toMs: number, rateHz: number) {
  const first = round((fromMs * rateHz) / 1000);
  const samples = new Int16Array(round((toMs * rateHz) / 1000) - first);
  for (let i = 0; i < samples.length; i++) {
    const value = round(signal((first + i) / rateHz) * 32768);
    samples[i] = value > 32767 ? 32767 : value < -32768 ? -32768 : value;
  }
  return samples;
}
