import { writeFile } from 'node:fs/promises';
import { startFeedbackServer } from '../../scripts/feedbackServer';
import { serve } from '../../scripts/serve';
import { voice, wavOf } from '../../tests/support/signals';
import { SUNG, SUNG_FILE } from './settings';

export default async function setUp() {
  await writeFile(SUNG_FILE, wavOf(voice(SUNG), SUNG.rateHz));
  const site = await serve('build/e2e');
  const feedback = await startFeedbackServer({ port: 0 });
  process.env.E2E_APP_URL = site.url;
  process.env.E2E_FEEDBACK_HOST = new URL(feedback.url).host;
  return () => Promise.all([site.close(), feedback.close()]);
}
