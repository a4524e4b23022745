import { fireEvent, screen } from '@testing-library/react-native';

import { phone } from '../../doubles/phone';
import { launch, saveTake } from '../../support/journal';
import { compose, perform, soundOf } from '../../support/songs';
import { expectText, openApp, press, wait } from './app';

const RATE_HZ = 16_000;
const PHRASE = compose(8, 1);
const A = perform(PHRASE);
const B = perform(PHRASE, { seed: 2, leadInMs: 2_000, beatMs: 450, semitones: -1 });

async function saveAnalyzedTakes() {
  phone.setSampleRate(RATE_HZ);
  const journal = await launch();
  await journal.subscription.subscribe('weekly');
  for (const [take, label] of [
    [A, { note: 'Rushed' }],
    [B, { starred: true }],
  ]) {
    const samples = soundOf(take, RATE_HZ);
    const signal = (seconds: number) => samples[Math.round(seconds * RATE_HZ)] ?? 0;
    const lengthMs = (1000 * samples.length) / RATE_HZ;
    const { id } = await saveTake(journal, lengthMs, { title: 'Aria', ...label }, signal);
    await phone.until(journal.studio.analyze(id));
  }
  await phone.kill();
}

test('two analyzed takes are named and lined up, and a phrase plays from each in turn', async () => {
  await saveAnalyzedTakes();
  await openApp();
  await press('Archive', 'tab');
  await press('By song', 'tab');
  await press(/^Aria/);
  for (const index of [0, 1]) await fireEvent.press(screen.getAllByRole('checkbox')[index]);
  await press('Compare');
  await wait(500);
  for (const words of ['Aria', 'Take 1', 'Rushed', 'Take 2', 'B is 1 semitone lower']) expectText(words);
  expect(screen.getByRole('img', { name: 'Starred' })).toBeOnTheScreen();

  await press(/^Phrase 1 of 1/);
  expect(phone.players()).toMatchObject([{ sounding: true }, { sounding: false }]);
  await wait(A.phrases[0].endMs - A.phrases[0].startMs);
  expect(phone.players()).toMatchObject([{ sounding: false }, { sounding: true }]);
  expect(phone.sounding()[0].positionMs).toBeGreaterThan(B.phrases[0].startMs);
  expect(screen.getByRole('img', { name: /B in front of A/ })).toBeOnTheScreen();
});
