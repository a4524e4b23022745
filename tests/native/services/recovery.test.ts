import { device } from '@/device';
import { openJournal } from '@/services/journal';

import { emptyHeader } from '../../doubles/audio/wavHeader';
import { phone, tone } from '../../doubles/phone';
import {
  allTakes,
  hzBySecond,
  launch,
  noticesOf,
  openPlayer,
  relaunch,
  saveTake,
  seconds,
  startTake,
} from '../../support/journal';
import { toInt16, voice } from '../../support/signals';

const pcm = (length: number) =>
  Buffer.from(toInt16(voice({ hz: 220, seconds: length, harmonics: [1], rateHz: 32_000 })).buffer);

async function expectToPlay(journal, take) {
  const player = await openPlayer(journal, take);
  player.play();
  await phone.wait(500);
  expect(phone.sounding()).toMatchObject([{ name: take.filePath, positionMs: 500 }]);
  player.close();
}

test('killed at 10 s, the take comes back once, dated when it was sung, and plays', async () => {
  const sungAt = Date.now();
  await startTake(await launch(), 10_050);
  await phone.kill();
  await phone.jumpTo(sungAt + 3 * 86_400_000);
  const journal = await launch();

  const [take] = await allTakes(journal);
  expect(take).toMatchObject({ songId: null, localDay: '2027-03-10', recordedAtMs: sungAt });
  expect(hzBySecond(take)).toEqual(seconds(10, 220));
  expect(noticesOf(journal)).toContainEqual(expect.stringContaining('Recovered an unsaved take, 0:10'));
  await expectToPlay(journal, take);

  const later = await relaunch();
  expect([(await allTakes(later)).length, noticesOf(later)]).toEqual([1, []]);
});

test.each(['pause', 'stop'])('killed after %s, both halves come back as one take', async (last) => {
  const journal = await launch();
  await startTake(journal, 1_000);
  await phone.until(journal.recorder.pause());
  await phone.until(journal.recorder.resume());
  await phone.sing(2_000, tone(330));
  await phone.until(journal.recorder[last]());
  expect((await allTakes(await relaunch())).map(hzBySecond)).toEqual([[220, 330, 330]]);
});

test('killed within the first second, nothing is left', async () => {
  await startTake(await launch(), 500);
  expect([await allTakes(await relaunch()), phone.audio.names()]).toEqual([[], []]);
});

function staleHeader() {
  const header = emptyHeader(32_000, 44);
  header.writeUInt32LE(6_400, 40);
  return header;
}

test.each([
  ['a padded header and a data size of 0', emptyHeader(32_000, 4_096)],
  ['a stale data size', staleHeader()],
  ['a header that was never written', Buffer.alloc(44)],
])('a file that no row names, with %s, is recovered and plays', async (_, header) => {
  phone.audio.write('found.wav', Buffer.concat([header, pcm(10)]));
  const journal = await launch();
  const [take] = await allTakes(journal);
  expect([take.durationMs, hzBySecond(take)]).toEqual([10_000, seconds(10, 220)]);
  await expectToPlay(journal, take);
});

function headerWith(offset: number, value: number) {
  const header = emptyHeader(32_000, 44);
  header.writeUInt16LE(value, offset);
  return header;
}

test.each([
  ['The audio has 2 channels', headerWith(22, 2)],
  ['The audio is not 16-bit PCM', headerWith(34, 24)],
  ['The sample rate of 4000 Hz', headerWith(24, 4_000)],
  ['This is not a WAV file', Buffer.from('fLaC')],
])('a file in another format is left as it is, and named once: %s', async (cause, header) => {
  const bytes = Buffer.concat([header, pcm(2)]);
  phone.audio.write('found.wav', bytes);
  expect(noticesOf(await launch())).toEqual([expect.stringMatching(`“found.wav”.*${cause}`)]);

  const later = await relaunch();
  expect([noticesOf(later), await allTakes(later)]).toEqual([[], []]);
  expect(bytes.equals(phone.audio.read('found.wav'))).toBe(true);
});

test('a take whose own header is garbage is recovered', async () => {
  await startTake(await launch(), 2_000);
  await phone.kill();
  phone.audio.read(phone.audio.names()[0]).fill(0xab, 0, 44);
  expect((await allTakes(await launch())).map((take) => hzBySecond(take).at(-1))).toEqual([220]);
});

test('a segment in another format, however short, is kept and costs only itself', async () => {
  const stereo = Buffer.concat([headerWith(22, 2), pcm(0.01)]);
  phone.audio.write('found.wav', Buffer.concat([emptyHeader(32_000, 44), pcm(2)]));
  phone.audio.write('found.1.wav', stereo);
  await launch();

  const later = await relaunch();
  expect([noticesOf(later), (await allTakes(later)).map(hzBySecond)]).toEqual([[], [[220, 220]]]);
  expect(stereo.equals(phone.audio.read('found.1.wav'))).toBe(true);
});

test('the documents folder moves, and every take still plays', async () => {
  const before = await launch();
  await saveTake(before);
  await startTake(before, 1_000);
  await phone.kill();
  phone.moveDocuments();
  const journal = await launch();
  const takes = await allTakes(journal);
  expect(takes).toHaveLength(2);
  for (const take of takes) await expectToPlay(journal, take);
});

test.each([
  ['a migration fails', 'PRAGMA user_version = 0', 'already exists'],
  ['a newer app wrote the journal', 'PRAGMA user_version = 99', 'newer version of the app'],
])('when %s, the launch says so and wipes nothing', async (_, damage, message) => {
  await saveTake(await launch(), 1_000, { title: 'Kept' });
  const [take] = await allTakes(await relaunch());
  const [[version]] = phone.database.rows('PRAGMA user_version');
  phone.database.rows(damage);
  await phone.kill();
  await expect(openJournal(device)).rejects.toThrow(message);

  phone.database.rows(`PRAGMA user_version = ${version}`);
  expect(await allTakes(await launch())).toEqual([take]);
  expect(hzBySecond(take)).toEqual([220]);
});
