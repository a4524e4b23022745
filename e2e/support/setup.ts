import { writeFile } from 'node:fs/promises';
import { startFeedbackServer } from '../../scripts/feedbackServer';
import { serve } from '../../scripts/serve';
import { voice, wavOf } from '../../tests/support/signals';
import { APP_URL, FEEDBACK_URL, SUNG, SUNG_FILE } from './settings';

const portOf = (url: string) => Number(new URL(url).port);

export default async function setUp() {
  await writeFile(SUNG_FILE, wavOf(voice(SUNG), SUNG.rateHz));
  const site = await serve('build/e2e', portOf(APP_URL));
  const feedback = await startFeedbackServer({ port: portOf(FEEDBACK_URL) });
  return () => Promise.all([site.close(), feedback.close()]);
}
