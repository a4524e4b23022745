import { messageOf } from '@/utils/errors';

const NOT_OPENED = 'The microphone could not be opened.';

/** A browser's errors go by name. expo-audio's go by text, since one of its classes covers several causes. */
const CAUSES: [RegExp, string][] = [
  [/NotAllowedError|permission has not been granted/, 'Microphone access is off.'],
  [/NotFoundError|No input port|Preferred input/, 'No microphone was found. Connect one and try again.'],
  [/NotReadableError/, `${NOT_OPENED} Another app may be using it.`],
  [
    /configure audio session|start the audio stream|initialize AudioRecord/,
    `${NOT_OPENED} A call or another app may be using it.`,
  ],
  [/No supported audio configuration/, 'This device’s microphone offers no format that the app can record.'],
  [/Failed to (create|prepare) recorder/, 'The take’s file could not be made. Storage may be full.'],
  [/activity is no longer available/, `${NOT_OPENED} The app was not on the screen.`],
];

/** Why the microphone did not start, in a singer's words where the cause is a known one. */
export function startFailure(cause: unknown): Error {
  const known = CAUSES.find(([pattern]) => pattern.test(String(cause)));
  return new Error(known?.[1] ?? `${NOT_OPENED} ${messageOf(cause)}`, { cause });
}
