/** What a take carries beside its audio until it is saved: its label, its marks and its day. */
import { NO_LABEL } from '@/services/takes/label';

import { phone, tone } from '../../doubles/phone';
import {
  allTakes,
  countRows,
  finishTake,
  launch,
  noticesOf,
  relaunch,
  saveTake,
  startTake,
} from '../../support/journal';

const TYPED = { title: 'Blue Mo', kind: 'cover', note: 'Breathy\nat the top', starred: true } as const;

let journal;
let recorder;

beforeEach(async () => {
  journal = await launch();
  recorder = journal.recorder;
});

const storedMarks = () => phone.database.rows('select atMs, text from marks order by atMs');
const practiceDays = ({ habit }) => habit.state.getState().practiceDays;

async function stopAndType(...labels) {
  await startTake(journal, 1_000);
  await phone.until(recorder.stop());
  await phone.until(Promise.all(labels.map(recorder.keepLabel)));
}

describe('the label', () => {
  test('returns as typed after a kill, and makes no song of each keystroke', async () => {
    await stopAndType({ ...NO_LABEL, title: 'B' }, { ...NO_LABEL, title: 'Blue' }, TYPED);
    expect(countRows('songs')).toBe(0);
    const next = await relaunch();
    expect([await allTakes(next), countRows('songs')]).toMatchObject([[TYPED], 1]);
    expect(noticesOf(next)).toContainEqual(expect.stringContaining('in your archive under “Blue Mo”'));
  });

  test('is used when the screen goes away', async () => {
    await stopAndType(TYPED);
    await phone.until(recorder.leave());
    expect(await allTakes(journal)).toMatchObject([TYPED]);
  });

  test('past its limits is cut to them, and does not hold up recovery', async () => {
    await stopAndType({ ...TYPED, title: '🎵'.repeat(90), note: 'n'.repeat(600) });
    expect(await allTakes(await relaunch())).toMatchObject([
      { title: '🎵'.repeat(80), note: 'n'.repeat(500) },
    ]);
  });

  test('that a take began with survives a kill while singing', async () => {
    await phone.until(recorder.record({ withTones: false, label: { ...NO_LABEL, title: 'Aria' } }));
    await phone.sing(1_000);
    expect(await allTakes(await relaunch())).toMatchObject([{ title: 'Aria' }]);
  });
});

describe('marks', () => {
  test.each(['saved', 'recovered'])('keep their moment across a pause, and are %s', async (ending) => {
    await startTake(journal, 1_200);
    await recorder.mark();
    await phone.sing(800);
    await phone.until(recorder.pause());
    await phone.wait(5_000);
    await phone.until(recorder.resume());
    await phone.sing(500, tone(330));
    await recorder.mark();
    await recorder.setMarkText(1, ' high  note ');
    await phone.sing(500, tone(330));
    if (ending === 'saved') await finishTake(journal);

    await relaunch();
    expect(storedMarks()).toEqual([
      [1_200, ''],
      [2_500, 'high note'],
    ]);
  });

  test('go with a discarded take, and do not reach the next', async () => {
    await startTake(journal, 1_000);
    await recorder.mark();
    await phone.until(recorder.stop().then(recorder.discard));
    await saveTake(journal);
    expect(storedMarks()).toEqual([]);
  });

  test('lie within the take when a call has shortened it', async () => {
    await startTake(journal, 1_000);
    await phone.startCall();
    await phone.wait(2_000);
    await recorder.mark();
    await phone.wait(2_000);
    await finishTake(journal);
    expect(storedMarks()).toEqual([[1_000, '']]);
  });
});

describe('the day', () => {
  test('of a take saved after midnight is when it began, and both days count', async () => {
    await phone.jumpTo(new Date(2027, 2, 10, 23, 59, 59));
    expect((await saveTake(journal, 2_000)).localDay).toBe('2027-03-10');
    expect(practiceDays(journal)).toEqual(['2027-03-10', '2027-03-11']);
  });

  test('of a recovery does not count', async () => {
    await startTake(journal, 1_000);
    await phone.kill();
    await phone.jumpTo(new Date(2027, 2, 11, 9));
    expect(practiceDays(await launch())).toEqual(['2027-03-10']);
  });

  test('is the new zone’s after a flight', async () => {
    await phone.flyTo('Asia/Tokyo', '2027-03-12T01:00+09:00');
    expect(await saveTake(journal)).toMatchObject({
      localDay: '2027-03-12',
      recordedAt: '2027-03-12T01:00:00.000+09:00',
    });
    expect(practiceDays(journal)).toEqual(['2027-03-12']);
  });
});
