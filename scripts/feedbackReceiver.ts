/** Runs the stand-in for the feedback endpoint, and prints each message that it receives. */
import { parseArgs } from 'node:util';

import { startFeedbackServer } from './feedbackServer';

const USAGE = 'npm run feedback:receiver -- [--port 8787] [--status 200] [--delay <ms>]';

function wholeNumber(flag: string, text: string, min: number, max: number): number {
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return Number(text);
  throw new Error(`--${flag} must be a whole number from ${min} to ${max}, not "${text}".`);
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      port: { type: 'string', default: '8787' },
      status: { type: 'string', default: '200' },
      delay: { type: 'string', default: '0' },
    },
  });
  const status = wholeNumber('status', values.status, 200, 599);
  const delayMs = wholeNumber('delay', values.delay, 0, 3_600_000);
  const { url } = await startFeedbackServer({
    port: wholeNumber('port', values.port, 0, 65_535),
    answer: { status, delayMs },
    onMessage: (body) => console.log(JSON.stringify(body)),
  });
  console.log(`Answering ${status} after ${delayMs} ms. Start the app with EXPO_PUBLIC_FEEDBACK_URL=${url}`);
}

main().catch((error: Error) => {
  console.error(`${error.message}\nUsage: ${USAGE}`);
  process.exitCode = 1;
});
