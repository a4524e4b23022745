import { resolve } from 'node:path';

/** Both servers take a free port. The setup passes their addresses to the workers in the environment. */
export const APP_URL = process.env.E2E_APP_URL;
export const FEEDBACK_SERVER_HOST = process.env.E2E_FEEDBACK_HOST;
/** The `e2e` script builds this address into the app, and the browser maps it to the server's port. */
export const FEEDBACK_URL = 'http://localhost/feedback';

/** What the microphone hears, over and over. It holds whole cycles, so the loop has no seam. */
export const SUNG = { hz: 220, dbfs: -20, seconds: 30, rateHz: 48_000 };
export const SUNG_FILE = resolve('build/e2e-voice.wav');
