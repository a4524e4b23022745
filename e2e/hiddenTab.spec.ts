/** A page stays visible while Playwright is attached, so this test starts a browser that it can let go of. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { chromium, expect, test as base } from '@playwright/test';
import { button, heading, openRecorder, singUntil } from './support/app';
import { expectAsSung, expectNoGap, hiddenSeconds, inputStates, watchMicrophone } from './support/microphone';
import { storedAudio } from './support/storage';

const FLAGS = [
  '--headless',
  '--no-sandbox',
  '--disable-background-networking',
  '--use-fake-ui-for-media-stream',
  '--remote-debugging-port=0',
];

const test = base.extend<{ devTools: string }>({
  async devTools({ launchOptions: { executablePath, args = [] } }, provide, { outputDir }) {
    const child = spawn(executablePath!, [...args, ...FLAGS, `--user-data-dir=${outputDir}`, 'about:blank']);
    const host = await new Promise<string>((resolve) =>
      createInterface(child.stderr).on('line', (line) => line.match(/(?<=ws:\/\/)[^/]+/)?.forEach(resolve)),
    );
    await provide(`http://${host}`);
    child.kill();
    await once(child, 'exit');
  },
});

async function attach(devTools: string, url: string) {
  const browser = await chromium.connectOverCDP(devTools);
  const [context] = browser.contexts();
  return { page: context.pages().find((page) => page.url().startsWith(url))!, detach: () => browser.close() };
}

test('a take sung from a hidden tab has no gap', async ({ devTools, baseURL }) => {
  const before = await attach(devTools, 'about:blank');
  await watchMicrophone(before.page);
  await before.page.goto(baseURL!);
  await button(before.page, 'Skip').click();
  await openRecorder(before.page);
  await button(before.page, 'Record').click();
  await singUntil(before.page, 1);

  await before.detach();
  await fetch(`${devTools}/json/new`, { method: 'PUT' });
  await sleep(8_000);
  const { page } = await attach(devTools, baseURL!);
  await page.bringToFront();
  await expect.poll(() => hiddenSeconds(page)).toBeGreaterThan(5);
  expect(await inputStates(page)).toEqual(['live']);

  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Take')).toBeVisible();
  const [take] = await storedAudio(page);
  expect(take.seconds).toBeGreaterThan(1 + (await hiddenSeconds(page)));
  expectNoGap(take);
  expectAsSung(take);
});
