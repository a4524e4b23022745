import { session } from '../../doubles/audio/hardware';
import { AudioPlayer, blockingReads, holdsAudioFocus, loseAudioFocus } from '../../doubles/audio/player';
import { phone } from '../../doubles/phone';
import { launch, openPlayer, saveTake } from '../../support/journal';

const LOOP = { startMs: 1_230, endMs: 1_970 };

let journal, take, player;
const state = () => player.state.getState();
const listens = async () => (await journal.archive.take(take.id)).listenCount;

beforeEach(async () => {
  phone.setSampleRate(8_000);
  journal = await launch();
  take = await saveTake(journal, 8_000);
  player = await openPlayer(journal, take);
});

/** Plays on in small steps, and returns how far the sound had got at each turn. */
async function turns(count: number) {
  const reached: number[] = [];
  let lastMs = 0;
  for (let steps = 0; reached.length < count && steps < 5_000; steps++) {
    await phone.wait(7);
    const [{ positionMs }] = phone.sounding();
    if (positionMs < lastMs) reached.push(lastMs);
    lastMs = positionMs;
  }
  return reached;
}

describe('a loop', () => {
  test.each([1, 0.5])('turns within 30 ms of its end, twenty times running at %s×', async (speed) => {
    player.setSpeed(speed);
    player.setLoop(LOOP);
    player.play();
    const misses = (await turns(20)).map((tMs) => Math.abs(tMs - LOOP.endMs) / speed);
    expect(misses).toHaveLength(20);
    expect(Math.max(...misses)).toBeLessThanOrEqual(30);
  });

  test('turns at the very end of the take', async () => {
    player.setLoop({ startMs: 7_000, endMs: 8_000 });
    player.play();
    await phone.wait(2_300);
    expect(phone.sounding()).toMatchObject([{ positionMs: 7_300 }]);
  });

  test('is silent until Play, and outlasts a pause', async () => {
    player.setLoop(LOOP);
    await phone.wait(500);
    expect(phone.sounding()).toEqual([]);
    player.play();
    await phone.wait(200);
    player.pause();
    player.play();
    await phone.wait(200);
    expect([phone.sounding()[0].positionMs, state().loop]).toEqual([1_630, LOOP]);
  });

  test('is kept by a seek or a passage inside it, and ended by one outside', async () => {
    player.setLoop(LOOP);
    await player.seek(1_500);
    await player.playPassage({ startMs: 1_300, endMs: 1_400 });
    await phone.wait(300);
    expect(state()).toMatchObject({ playing: true, positionMs: 1_600, loop: LOOP });
    await player.seek(3_000);
    expect(state()).toMatchObject({ playing: true, loop: null });

    player.setLoop(LOOP);
    expect(await phone.until(player.playPassage({ startMs: 4_000, endMs: 4_500 }))).toBe(true);
    expect(state().loop).toBeNull();
  });

  test('that is set behind the playhead turns at once', async () => {
    player.play();
    await phone.wait(3_000);
    player.setLoop(LOOP);
    await phone.flush();
    expect(phone.sounding()).toMatchObject([{ positionMs: LOOP.startMs }]);
  });

  test('stays paused after a call', async () => {
    player.setLoop(LOOP);
    player.play();
    await phone.wait(1_000);
    await phone.startCall();
    await phone.wait(2_000);
    await phone.endCall();
    await phone.wait(2_000);
    expect([phone.sounding(), state().loop]).toEqual([[], LOOP]);
  });
});

describe('a passage', () => {
  const PASSAGE = { startMs: 1_000, endMs: 2_000 };

  test('stops at its end, with the playhead still on it', async () => {
    expect(await phone.until(player.playPassage(PASSAGE))).toBe(true);
    expect(phone.players()).toMatchObject([{ sounding: false, positionMs: 2_000 }]);
    expect(state()).toMatchObject({ playing: false, passage: null, positionMs: 1_999 });
  });

  test('that runs past the take is complete at the take’s end', async () => {
    expect(await phone.until(player.playPassage({ startMs: 7_500, endMs: 8_400 }))).toBe(true);
  });

  test.each([
    ['a pause', () => player.pause()],
    ['a seek', () => player.seek(1_500)],
    ['another passage', () => void player.playPassage(LOOP)],
    ['a call', () => phone.startCall()],
    ['leaving', () => player.close()],
  ])('is cut short by %s', async (_, cut) => {
    const completed = player.playPassage(PASSAGE);
    await phone.wait(300);
    await cut();
    expect(await completed).toBe(false);
  });
});

describe('at half speed', () => {
  test('the take lasts twice as long, at its own pitch', async () => {
    player.setSpeed(0.5);
    expect(phone.sounding()).toEqual([]);
    player.play();
    await phone.wait(15_900);
    expect(phone.sounding()).toMatchObject([{ positionMs: 7_950 }]);
    expect([...session.components].find((part) => part instanceof AudioPlayer)?.keepsPitch).toBe(true);
    await phone.wait(100);
    expect(phone.sounding()).toEqual([]);
  });

  test.each([null, LOOP])('a listen is still 5 s by the clock, with the loop %j', async (loop) => {
    player.setSpeed(0.5);
    player.setLoop(loop);
    player.play();
    await phone.wait(4_900);
    expect(await listens()).toBe(0);
    await phone.wait(300);
    expect(await listens()).toBe(1);
  });
});

test.each([
  ['a pause', () => player.pause()],
  ['the end', () => phone.wait(8_000)],
  ['a call', () => phone.startCall()],
  ['leaving', () => player.close()],
])('after %s the screen may lock, and other apps’ music comes back', async (_, stop) => {
  player.play();
  await phone.wait(500);
  expect([phone.isAwake(), holdsAudioFocus()]).toEqual([true, true]);
  await stop();
  await phone.flush();
  expect([phone.isAwake(), holdsAudioFocus()]).toEqual([false, false]);
});

test('another app’s music pauses the take, and Play takes the sound back', async () => {
  player.play();
  await phone.wait(500);
  loseAudioFocus();
  await phone.wait(500);
  expect(state()).toMatchObject({ playing: false, positionMs: 500 });
  player.play();
  await phone.wait(500);
  expect([phone.sounding()[0].positionMs, holdsAudioFocus()]).toEqual([1_000, true]);
});

test('auto-lock doesn’t cut off a long spell of looping', async () => {
  phone.setAutoLock(3_000);
  player.setLoop(LOOP);
  player.play();
  await phone.wait(6_000);
  expect([phone.isLocked(), phone.sounding().length]).toEqual([false, 1]);
});

test('the position moves on between reports, without asking the player', async () => {
  player.setSpeed(0.5);
  player.play();
  await phone.flush();
  const { count } = blockingReads;
  const frames = [16, 16, 16].map((ms) => (jest.advanceTimersByTime(ms), player.estimatedPositionMs()));
  await phone.wait(1_000);
  expect([frames, blockingReads.count]).toEqual([[8, 16, 24], count]);
});
