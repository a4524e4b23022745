import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { APP_URL, FEEDBACK_SERVER_HOST, SUNG_FILE } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/setup.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['microphone', 'notifications'],
    actionTimeout: 10_000,
    launchOptions: {
      executablePath: execSync('command -v chromium', { encoding: 'utf8' }).trim(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${SUNG_FILE}`,
        `--host-resolver-rules=MAP localhost:80 ${FEEDBACK_SERVER_HOST}`,
      ],
    },
  },
});
