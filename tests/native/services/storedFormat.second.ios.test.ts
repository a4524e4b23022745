/** The second format's journal has a starred, marked and analyzed take, and another that a kill left on the sheet. */
import { device } from '@/device';
import { loadStored } from '@/services/storedValue';

import { installJournal } from '../../fixtures';
import { allTakes, hzBySecond, launch } from '../../support/journal';

test('a journal in the second format opens whole', async () => {
  installJournal('second-format');
  const journal = await launch();
  const [take] = await allTakes(journal, 'dont f#4 ぶれす');
  expect(take).toMatchObject({ title: 'Don’t Stop', kind: 'original', number: 2, starred: true });
  expect(hzBySecond(take)).toEqual([370, 370, 370]);
  expect(await journal.marks.ofTake(take.id)).toMatchObject([{ atMs: 1_500, text: 'ブレス here' }]);
  expect(await journal.archive.song(take.songId!)).toMatchObject({ lyrics: 'First line\nSecond line' });
  expect((await journal.studio.load(take.id))!.notes).toMatchObject([{ midi: expect.closeTo(66, 0) }]);

  const [recovered] = await allTakes(journal, 'again');
  expect(recovered).toMatchObject({ songId: take.songId, note: 'Half typ', number: 3, starred: true });
  const warmUps = await loadStored(device.keyValue, 'warmUps');
  expect(warmUps.state.getState()).toEqual({ arpeggio: { startMidi: 62, bpm: 90 } });
});
