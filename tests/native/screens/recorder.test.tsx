import { act, screen } from '@testing-library/react-native';

import { phone } from '../../doubles/phone';
import { allTakes, countRows, launch, saveTake } from '../../support/journal';
import { expectText, openApp, press, sing, singTake, type } from './app';

const LYRICS = 'Blue morning\nBlue day';

beforeEach(async () => {
  const journal = await launch();
  await saveTake(journal, 1_000, { title: 'Scales', kind: 'warmup' });
  await saveTake(journal, 1_000, { title: 'Aria', kind: 'original', note: 'The first' });
  await saveTake(journal, 1_000, { title: 'Aria', kind: 'cover' });
  phone.database.rows(`update songs set lyrics = '${LYRICS}' where title = 'Aria'`);
  await phone.kill();
  await openApp();
});

const expectKind = (name: string) => expect(screen.getByRole('radio', { name })).toBeChecked();

test('Record again sings from the lyrics in three taps a round, and one Back leaves every round', async () => {
  await press(/The first/);
  for (let round = 0; round < 2; round++) {
    await press('Record again');
    expect(phone.isCapturing()).toBe(true);
    expectText(LYRICS);
    await sing(1_000);
    await press('Stop');
    await press('Save');
  }
  const sung = 'select title, kind from takes join songs on songs.id = songId order by recordedAtMs';
  expect(phone.database.rows(sung).slice(3)).toEqual(Array(2).fill(['Aria', 'cover']));
  await press('Back');
  expect(screen.queryByRole('button', { name: 'Record again' })).toBeNull();
  expectText('You recorded today');
});

test('a song brings its last kind, until the singer chooses one', async () => {
  await singTake(1_000);
  await press('Aria');
  expectKind('Cover');
  await type('Song', 'Aria two');
  expectKind('Free-form');
  await type('Song', ' scales');
  expectKind('Warm-up');

  await press('Original', 'radio');
  await type('Song', 'Aria');
  expectKind('Original');
});

test('the sheet plays the take, which is no listen, and is silent after Discard', async () => {
  await singTake(7_000);
  await press('Play');
  await sing(5_500);
  expect(phone.sounding()).toHaveLength(1);
  await press('Discard');
  await press('Discard');
  expect([phone.players(), countRows('takes')]).toEqual([[], 3]);
  expect(phone.database.rows('select code from milestones')).toEqual([['first_take']]);
});

test('a mark, the star and what was typed survive a kill on the sheet', async () => {
  await press('Record');
  await press('Record');
  await sing(1_000);
  await press('Mark');
  await type('Mark at 0:01', 'Breath');
  await press('Stop');
  await type('Song', 'Blue Mo');
  await press('Cover', 'radio');
  await type('Note', 'Tired');
  await press('Star', 'checkbox');
  await act(() => phone.kill());

  const [take] = await allTakes(await launch());
  expect(take).toMatchObject({ title: 'Blue Mo', kind: 'cover', note: 'Tired', starred: true });
  expect(phone.database.rows('select takeId, text from marks')).toEqual([[take.id, 'Breath']]);
});

test('a mark’s text past its limit is kept in its field, and Save waits for it', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await press('Record');
  await press('Record');
  await sing(1_000);
  await press('Mark');
  await type('Mark at 0:01', 'x'.repeat(201));
  expectText(/A mark can have up to 200 characters/);
  await press('Stop');
  await press('Save');
  expect(screen.getByLabelText('Mark at 0:01')).toHaveDisplayValue('x'.repeat(201));

  await type('Mark at 0:01', 'Breath');
  await press('Save');
  expect(phone.database.rows('select text from marks')).toEqual([['Breath']]);
});

test('a screen reader hears each change of the recorder', async () => {
  await press('Record');
  for (const control of ['Record', 'Mark', 'Pause', 'Resume']) await press(control);
  expect(phone.announcements()).toEqual(['Recording', 'Mark at 0:00', 'Paused', 'Recording']);
});
