import { fireEvent, screen } from '@testing-library/react-native';

import { blockingReads } from '../../doubles/audio/player';
import { phone } from '../../doubles/phone';
import { launch, saveTake } from '../../support/journal';
import { expectText, openApp, press, type, wait } from './app';

beforeEach(async () => {
  phone.setSampleRate(8_000);
  const journal = await launch();
  await saveTake(journal, 1_000, { title: 'Aria' });
  await saveTake(journal, 8_000, { title: 'Aria' });
  await phone.kill();
  await openApp();
});

test('a mark is made in one tap, given text, played from just before, and deleted', async () => {
  await press(/0:08/);
  await press('Forward 5 seconds');
  await press('Mark');
  await press('Edit mark at 0:05');
  await type('Text', 'a'.repeat(201));
  await press('Save');
  expectText('A mark can have up to 200 characters. This one has 201.');
  await type('Text', 'Breath');
  await press('Save');

  await press('Mark at 0:05, Breath');
  expect(phone.sounding()).toMatchObject([{ positionMs: 3_300 }]);
  await press('Edit mark at 0:05');
  await press('Delete mark');
  expect(screen.queryByText('Marks')).toBeNull();
});

test('the playhead moves without asking the player, and a step to another take stops the sound', async () => {
  await press(/0:08/);
  await press('Play');
  const { count } = blockingReads;
  await wait(1_000);
  expectText('0:01');
  expect(blockingReads.count).toBe(count);

  await press('Previous take');
  expectText('Take 1');
  expect(phone.players()).toMatchObject([{ sounding: false, positionMs: 0 }]);
  expect(screen.getByRole('button', { name: 'Previous take' })).toBeDisabled();
});

test('a warm-up carries on from the same round at a new tempo', async () => {
  await press('Warm-ups', 'tab');
  await press(/Lip trill/);
  await press('Lower top note');
  await press('Play');
  await wait(6_500);
  expectText('Round 2 of 12');
  await fireEvent.press(screen.getByRole('button', { name: 'Raise tempo' }));
  await wait(1_000);
  expectText('Round 2 of 12');
  expect(phone.sounding()).toHaveLength(1);
});
