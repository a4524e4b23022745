import { screen } from '@testing-library/react-native';

import { ENGINE_VERSION } from '@/analysis';

import { phone } from '../../doubles/phone';
import { launch, saveTake } from '../../support/journal';
import { expectText, openApp, press, wait } from './app';

let take;

beforeEach(async () => {
  const journal = await launch();
  take = await saveTake(journal, 11_000, { title: 'Aria' });
  await phone.until(journal.studio.analyze(take.id));
  phone.database.rows(`update analyses set engineVersion = 1, notes = '[]'`);
  await phone.kill();
});

async function openAnalysis() {
  await openApp();
  await press(/Aria/);
  await press(/Studio analysis/);
  await wait(1_000);
}

test('an older analysis gains its notes when it is opened, with no subscription', async () => {
  await openAnalysis();
  expect(screen.getByLabelText('At 0:00.0: A3 · 0 cents · 11.0 s')).toBeTruthy();
  expect(screen.queryByText(/up to date/)).toBeNull();
  expect(phone.database.rows('select engineVersion from analyses')).toEqual([[ENGINE_VERSION]]);
});

test('one whose audio is gone still shows what was stored, and says that it is older', async () => {
  phone.audio.remove(take.filePath);
  await openAnalysis();
  expectText('11.0 s on A3');
  expectText(/could not be brought up to date/);
});
