import { resolve } from 'node:path';

export const APP_URL = 'http://127.0.0.1:4873';
/** The `e2e` script builds this address into the app. */
export const FEEDBACK_URL = 'http://127.0.0.1:4874/feedback';

/** What the microphone hears, over and over. It holds whole cycles, so the loop has no seam. */
export const SUNG = { hz: 220, dbfs: -20, seconds: 30, rateHz: 48_000 };
export const SUNG_FILE = resolve('build/e2e-voice.wav');
