import { phone, tone } from '../../doubles/phone';
import { allTakes, hzOf, launch, noticesOf, openPlayer, saveTake } from '../../support/journal';

/** 200 Hz in the first second, and 100 Hz higher in each one after it. */
const staircase = (at: number) => tone(200 + 100 * Math.floor(at))(at);

let journal;
beforeEach(async () => {
  phone.setSampleRate(8_000);
  journal = await launch();
});

async function openTake(ms: number) {
  const take = await saveTake(journal, ms, {}, staircase);
  const listens = async () => (await journal.archive.take(take.id)).listenCount;
  return { take, listens, player: await openPlayer(journal, take) };
}

async function play(player, ms: number) {
  player.play();
  await phone.wait(ms);
}

test('a seek lands on the right audio, and leaving stops the sound', async () => {
  const { player } = await openTake(8_000);
  await player.seek(6_250);
  const [{ positionMs, samples, rateHz }] = phone.players();
  expect(positionMs).toBe(6_250);
  expect(hzOf(samples(4_000), rateHz!)).toBeCloseTo(800, -1);

  await play(player, 500);
  expect(player.state.getState()).toMatchObject({ playing: true, positionMs: 6_750, durationMs: 8_000 });
  expect(phone.sounding()).toHaveLength(1);
  player.close();
  expect(phone.players()).toEqual([]);
});

test('at the end it stops and rewinds', async () => {
  const { player } = await openTake(1_000);
  await play(player, 1_500);
  expect(player.state.getState()).toMatchObject({ playing: false, positionMs: 0 });
  expect(phone.players()).toMatchObject([{ sounding: false, positionMs: 0 }]);
});

test('a skip past the end stops it, and Play then starts over', async () => {
  const { player } = await openTake(3_000);
  await play(player, 500);
  await player.seek(5_500);
  expect(player.state.getState()).toMatchObject({ playing: false, positionMs: 3_000 });
  await play(player, 500);
  expect(phone.sounding()).toMatchObject([{ positionMs: 500 }]);
});

test.each([
  ['a call', () => phone.startCall(), () => phone.endCall()],
  ['the background', () => phone.background(), () => phone.foreground()],
])('it stays paused after %s', async (_, begin, end) => {
  const { player } = await openTake(4_000);
  await play(player, 1_000);
  await begin();
  await phone.wait(1_000);
  await end();
  await phone.wait(1_000);
  expect(player.state.getState()).toMatchObject({ playing: false, positionMs: 1_000 });
  expect(phone.players()).toMatchObject([{ sounding: false, positionMs: 1_000 }]);
  await play(player, 500);
  expect(phone.sounding()).toMatchObject([{ positionMs: 1_500 }]);
});

test('Play during a call gives up, says why, and nothing sounds when the call ends', async () => {
  const { player } = await openTake(8_000);
  await phone.startCall();
  await play(player, 3_000);
  expect(player.state.getState()).toMatchObject({ status: 'ready', playing: false, positionMs: 0 });
  expect(noticesOf(journal).filter((text) => text.includes('A call'))).toHaveLength(1);
  await phone.endCall();
  expect(phone.sounding()).toEqual([]);
  await play(player, 4_000);
  expect(phone.sounding()).toMatchObject([{ positionMs: 4_000 }]);
});

test('a skip back to where Play began is not taken for a player that never started', async () => {
  const { player } = await openTake(8_000);
  await play(player, 2_950);
  await player.seek(0);
  jest.advanceTimersByTime(50);
  expect(phone.sounding()).toHaveLength(1);
});

describe('listens', () => {
  test('opening sets the time, and 5 s really played counts once a visit', async () => {
    const { take, player, listens } = await openTake(12_000);
    expect((await journal.archive.take(take.id)).lastListenedAt).toBe(new Date().toISOString());
    await play(player, 2_000);
    await player.seek(3_000);
    await player.seek(8_000);
    await phone.wait(2_900);
    expect(await listens()).toBe(0);
    await phone.wait(100);
    expect(await listens()).toBe(1);
    expect(noticesOf(journal)).toContain('Milestone: First listen back');
    await player.seek(0);
    await phone.wait(6_000);
    expect(await listens()).toBe(1);

    player.close();
    await play(await openPlayer(journal, take), 5_000);
    expect(await listens()).toBe(2);
  });

  test('a short take counts at its end, but not for a skip to it', async () => {
    const { player, listens } = await openTake(3_000);
    await play(player, 200);
    await player.seek(3_000);
    await phone.wait(500);
    expect(await listens()).toBe(0);
    await play(player, 3_000);
    expect(await listens()).toBe(1);
  });
});

test.each([
  ['missing', (name) => phone.audio.remove(name), 'The audio file is missing.'],
  [
    'garbled',
    (name) => phone.audio.write(name, new Uint8Array(900).fill(7)),
    'is damaged. This is not a WAV',
  ],
  ['emptied', (name) => phone.audio.write(name, new Uint8Array()), 'The audio file is damaged.'],
])('a %s file gives a clear message, and its take can be deleted', async (_, damage, message) => {
  const take = await saveTake(journal);
  damage(take.filePath);
  const player = await openPlayer(journal, take);
  player.play();
  expect(player.state.getState()).toMatchObject({
    status: 'failed',
    playing: false,
    error: expect.stringContaining(message),
  });
  await journal.archive.deleteTake(take.id);
  expect([await allTakes(journal), phone.audio.names(), phone.openHandles()]).toEqual([[], [], 0]);
});
