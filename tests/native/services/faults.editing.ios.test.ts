/** The sweep of faults.test.ts, for stars, marks, lyrics and the other changes that are the same on both phones. */
import type { Journal } from '@/services/journal';
import { NO_LABEL } from '@/services/takes/label';

import { phone, tone } from '../../doubles/phone';
import { allTakes, launch, saveTake, startTake } from '../../support/journal';
import { databaseText, type Fault, strikeEveryStep, succeeds } from './sweep';

const BEFORE = {
  takes: ['300', '400'],
  stars: [1, 0],
  marks: ['Breathe'],
  songs: ['Aria', 'Caro mio', 'Other', ''],
};

let aria;
let other;
let mark;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.setSampleRate(8_000);
  const journal = await launch();
  aria = await saveTake(journal, 1_000, { title: 'Aria', starred: true }, tone(300));
  other = await saveTake(journal, 1_000, { title: 'Other' }, tone(400));
  await journal.archive.setLyrics(aria.songId, 'Caro mio');
  await journal.marks.add(aria.id, 500);
  [mark] = await journal.marks.ofTake(aria.id);
  await journal.marks.setText(mark.id, 'Breathe');
});

const column = (sql: string) => phone.database.rows(sql).flat();
const stored = (takes: string[]) => ({
  takes,
  stars: column('select starred from takes order by recordedAtMs'),
  marks: column('select text from marks order by text'),
  songs: column('select title, lyrics from songs order by title'),
});

const CHANGES: [string, (journal: Journal) => Promise<unknown>, Partial<typeof BEFORE>][] = [
  ['starring a take', ({ archive }) => archive.starTake(other.id, true), { stars: [1, 1] }],
  ['adding a mark', ({ marks }) => marks.add(other.id, 200), { marks: ['', 'Breathe'] }],
  ['editing a mark', ({ marks }) => marks.setText(mark.id, 'Hold'), { marks: ['Hold'] }],
  ['deleting a mark', ({ marks }) => marks.remove(mark.id), { marks: [] }],
  [
    'editing lyrics',
    ({ archive }) => archive.setLyrics(aria.songId, 'Ben'),
    { songs: ['Aria', 'Ben', 'Other', ''] },
  ],
  [
    'moving a song’s last take',
    ({ archive }) => archive.relabel(other.id, NO_LABEL),
    { songs: ['Aria', 'Caro mio'] },
  ],
  [
    'deleting several takes',
    ({ archive }) => archive.deleteTakes([aria.id, other.id]),
    { takes: [], stars: [], marks: [], songs: ['Aria', 'Caro mio'] },
  ],
  [
    'deleting a song with lyrics',
    ({ archive }) => archive.deleteSong(aria.songId, 'delete'),
    { takes: ['400'], stars: [0], marks: [], songs: ['Other', ''] },
  ],
];

describe.each<Fault>(['kill', 'failure'])('a %s at any step of', (fault) => {
  test.each(CHANGES)('%s', (_, change, after) =>
    strikeEveryStep(fault, {
      run: (journal) => succeeds(change(journal)),
      check({ takes, expectEither }) {
        const now = stored(takes);
        expectEither(now, BEFORE, { ...BEFORE, ...after });
        for (const text of ['Breathe', 'Caro mio', 'Other']) {
          expect(databaseText().includes(text)).toBe([...now.marks, ...now.songs].includes(text));
        }
      },
    }),
  );

  test('saving a take that was marked and starred', () =>
    strikeEveryStep(fault, {
      async prepare(journal) {
        await startTake(journal, 1_000, tone(500));
        await journal.recorder.mark();
        await journal.recorder.setMarkText(0, 'Top note');
        await journal.recorder.keepLabel({ ...NO_LABEL, starred: true });
      },
      run: ({ recorder }) => succeeds(recorder.leave()),
      async check({ journal, takes }) {
        expect(stored(takes)).toMatchObject({ stars: [1, 0, 1], marks: ['Breathe', 'Top note'] });
        expect(await allTakes(journal, 'top')).toMatchObject([{ foundMark: 'Top note' }]);
      },
    }));
});
