import { createTimeline } from '@/components/timeline/timeline';
import { panned, shows } from '@/components/timeline/viewport';
import { createPlayback } from '@/services/playback/playback';

const takeMs = 60_000;
let timeline;
let playback;
let close;

/** A player whose position is the fake clock's. */
function clockPlayer() {
  let [fromMs, since] = [0, null];
  const positionMs = () => fromMs + (since === null ? 0 : Date.now() - since);
  const restart = (atMs, playing) => ([fromMs, since] = [atMs, playing ? Date.now() : null]);
  return {
    positionMs,
    estimatedPositionMs: positionMs,
    setSpeed() {},
    play: () => restart(positionMs(), true),
    pause: () => restart(positionMs(), false),
    seek: async (toMs) => restart(toMs, since !== null),
    release() {},
  };
}

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const playheadShows = () => shows(timeline.view.getState(), timeline.playhead.getState());

beforeEach(async () => {
  jest.useFakeTimers();
  global.requestAnimationFrame = (draw) => setTimeout(draw, 16);
  global.cancelAnimationFrame = clearTimeout;
  const sound = { uri: 'take.wav', durationMs: takeMs, release() {} };
  const device = { speaker: { load: async () => clockPlayer() }, system: { stayAwake: () => () => {} } };
  playback = createPlayback({ device }, async () => sound);
  playback.open();
  timeline = createTimeline(playback, { startMs: 0, spanMs: 8_000, takeMs });
  close = timeline.open();
  await pass(0);
});

afterEach(() => jest.useRealTimers());

test('the view follows playback', async () => {
  playback.play();
  await pass(20_000);
  expect(timeline.playhead.getState()).toBeCloseTo(20_000, -2);
  expect(playheadShows()).toBe(true);
});

test('the view stays under a finger, lingers when it lifts, then follows again', async () => {
  playback.play();
  timeline.grab();
  timeline.steer((view) => panned(view, 5));
  await pass(10_000);
  timeline.letGo();
  await pass(2_000);
  expect(timeline.view.getState().startMs).toBe(40_000);
  await pass(1_000);
  expect(playheadShows()).toBe(true);
});

test('a skip while paused brings the playhead into view', async () => {
  await playback.seek(45_000);
  expect(timeline.playhead.getState()).toBe(45_000);
  expect(playheadShows()).toBe(true);
});

test('the playhead stays under a finger while the audio plays on, and returns if the drag is cancelled', async () => {
  playback.play();
  timeline.scrub(30_000);
  await pass(2_000);
  expect([timeline.playhead.getState(), playback.exactPositionMs()]).toEqual([30_000, 2_000]);
  timeline.scrub(null);
  await pass(16);
  expect(timeline.playhead.getState()).toBeCloseTo(2_000, -2);
});

test('no frames are asked for once paused or closed', async () => {
  playback.play();
  playback.pause();
  expect(jest.getTimerCount()).toBe(0);
  playback.play();
  close();
  expect(jest.getTimerCount()).toBe(0);
});
