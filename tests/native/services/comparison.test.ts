import { createComparison } from '@/services/compare/comparison';
import { countWhenHeard } from '@/services/compare/firstCompare';

import { phone } from '../../doubles/phone';
import { launch, noticesOf, openPlayer, saveTake } from '../../support/journal';

let journal, comparison, a, b;

/** Where A and B are sounding. */
const heard = () => phone.players().map(({ sounding, positionMs }) => (sounding ? positionMs : null));
/** A stretch ends by a timer, a few milliseconds to either side of its time. */
const about = (ms: number) => expect.closeTo(ms, -2.4);

async function play(side, ms: number) {
  side.play();
  await phone.wait(ms);
}

/** A is 4 s long and B is 8 s. */
beforeEach(async () => {
  phone.setSampleRate(8_000);
  journal = await launch();
  const open = async (ms: number) => openPlayer(journal, await saveTake(journal, ms));
  comparison = createComparison([await open(4_000), await open(8_000)], [4_000, 8_000]);
  [a, b] = comparison.sides;
});

test('one plays at a time', async () => {
  await play(a, 1_000);
  await play(b, 500);
  expect(heard()).toEqual([null, 500]);
});

test('the swap goes to the same fraction of the other take, and keeps playing', async () => {
  await play(a, 1_000);
  await comparison.swap();
  await phone.wait(2_000);
  expect(heard()).toEqual([null, 4_000]);
  await comparison.swap();
  expect(heard()).toEqual([2_000, null]);
});

test('a swap while paused moves without playing', async () => {
  await b.seek(6_000);
  await comparison.swap();
  expect([heard(), a.state.getState().positionMs]).toEqual([[null, null], 3_000]);
});

test('the speed and the loop go along with a swap, and leaving the loop ends it in both', async () => {
  a.setSpeed(0.5);
  a.setLoop({ startMs: 1_000, endMs: 2_000 });
  await play(a, 1_000);
  await comparison.swap();
  expect(heard()).toEqual([null, 3_000]);
  await phone.wait(3_000);
  expect(heard()).toEqual([null, about(2_500)]);
  await b.seek(7_000);
  expect([a.state.getState().loop, b.state.getState().loop]).toEqual([null, null]);
});

test('"First compare" is earned once both takes have played', async () => {
  const earned = () => noticesOf(journal).includes('Milestone: First compare');
  countWhenHeard(comparison.sides, journal.habit);
  await b.seek(1_000);
  await comparison.swap();
  await play(a, 1_000);
  expect(earned()).toBe(false);
  await play(b, 500);
  expect(earned()).toBe(true);
});

describe('in sync', () => {
  beforeEach(() => comparison.setMode('sync'));

  test('they start, move and pause together, and the longer plays on', async () => {
    await a.seek(4_000);
    await play(a, 1_000);
    expect(heard()).toEqual([1_000, 1_000]);
    await b.seek(3_000);
    expect(heard()).toEqual([3_000, 3_000]);
    await phone.wait(2_000);
    expect(heard()).toEqual([null, 5_000]);
    a.pause();
    expect(heard()).toEqual([null, null]);
  });

  test('once A has ended, a swap goes from B to the same fraction of A', async () => {
    await play(a, 6_000);
    await comparison.swap();
    expect(heard()).toEqual([3_000, null]);
  });

  test.each([
    ['a change of mode', () => comparison.setMode('single'), [null, null]],
    ['a pause', () => comparison.pause(), [null, null]],
    ['a swap', () => comparison.swap(), [null, 500]],
    ['a seek', () => b.seek(2_000), [2_500, 2_500]],
  ])('%s during the starting seek has the last word', async (_, command, sounding) => {
    a.play();
    command();
    await phone.wait(500);
    expect(heard()).toEqual(sounding);
  });

  test('each round of a loop starts together', async () => {
    a.setLoop({ startMs: 0, endMs: 1_000 });
    await play(a, 3_500);
    expect(heard()).toEqual([about(500), about(500)]);
  });
});

describe('lined up', () => {
  /** A sings from 1 to 3 s, and B from 4 to 7 s. */
  const phrases = [
    { startMs: 1_000, endMs: 3_000 },
    { startMs: 4_000, endMs: 7_000 },
  ];
  beforeEach(() =>
    comparison.set({ path: [phrases.map(({ startMs }) => startMs), phrases.map(({ endMs }) => endMs)] }),
  );

  test('the swap lands on the same note, until that is switched off', async () => {
    await play(a, 2_000);
    await comparison.swap();
    expect(heard()).toEqual([null, 5_500]);
    comparison.set({ byNote: false });
    await comparison.swap();
    expect(heard()).toEqual([2_750, null]);
  });

  test.each([0, 1])('a sync start from side %i reaches the first note in both at once', async (side) => {
    comparison.setMode('sync');
    await play(comparison.sides[side], 1_000);
    expect(heard()).toEqual([1_000, 4_000]);
  });

  test('a phrase plays from A, then from B, and stops', async () => {
    b.setLoop({ startMs: 0, endMs: 8_000 });
    comparison.playPair(phrases);
    await phone.wait(1_000);
    expect(heard()).toEqual([2_000, null]);
    await phone.wait(2_000);
    expect([heard(), comparison.state.getState().side]).toEqual([[null, about(5_000)], 1]);
    await phone.wait(3_000);
    expect(heard()).toEqual([null, null]);
  });

  test('a looped pair goes round, also after a swap, until it is paused', async () => {
    comparison.set({ loopsPair: true });
    comparison.playPair(phrases);
    await phone.wait(6_000);
    expect(heard()).toEqual([about(2_000), null]);
    await comparison.swap();
    await phone.wait(2_000);
    expect(heard()).toEqual([about(1_500), null]);
    a.pause();
    await phone.wait(3_000);
    expect(heard()).toEqual([null, null]);
  });

  test('a call during A’s phrase does not start B’s', async () => {
    comparison.playPair(phrases);
    await phone.wait(500);
    await phone.startCall();
    await phone.wait(1_000);
    await phone.endCall();
    await phone.wait(1_000);
    expect(heard()).toEqual([null, null]);
  });
});
