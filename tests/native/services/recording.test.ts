import { Platform } from 'react-native';

import { NO_LABEL } from '@/services/takes/label';

import { phone, tone } from '../../doubles/phone';
import {
  allTakes,
  countRows,
  finishTake,
  hzBySecond,
  launch,
  noticesOf,
  relaunch,
  saveTake,
  seconds,
  startTake,
} from '../../support/journal';

let journal;
let recorder;
const state = () => recorder.state.getState();

beforeEach(async () => {
  journal = await launch();
  recorder = journal.recorder;
});

test('a take is timed and metered, and saved under its song with a waveform', async () => {
  await startTake(journal, 3_000);
  expect(state()).toMatchObject({ phase: 'recording', elapsedMs: 3_000, tooLoud: false });
  expect(state().levelDb).toBeCloseTo(-15, 0);
  expect(phone.isAwake()).toBe(true);

  const take = await finishTake(journal, { title: ' Blue  Morning ', kind: 'cover', note: 'Breathy' });
  expect(take).toMatchObject({
    title: 'Blue Morning',
    kind: 'cover',
    note: 'Breathy',
    durationMs: 3_000,
    localDay: '2027-03-10',
    filePath: `${take.id}.wav`,
    peaks: expect.any(String),
  });
  expect(hzBySecond(take)).toEqual(seconds(3, 220));
  expect([state().phase, phone.openHandles()]).toEqual(['idle', 0]);
});

describe('interruptions', () => {
  test.each(['zeros', 'nothing'] as const)(
    '10 s, a call that leaves Android with %s, Resume and 10 s are one 20 s take',
    async (androidGets) => {
      await startTake(journal, 10_000, tone(220));
      await phone.startCall(androidGets);
      await phone.wait(8_000);
      await phone.endCall();
      await phone.wait(1_000);
      expect(state()).toMatchObject({ phase: 'paused', cause: expect.any(String), elapsedMs: 10_000 });

      await phone.until(recorder.resume());
      await phone.sing(10_000, tone(330));
      expect(state().elapsedMs).toBe(20_000);
      const take = await finishTake(journal);
      expect(Math.abs(take.durationMs - 20_000)).toBeLessThanOrEqual(1);
      expect(hzBySecond(take)).toEqual([...seconds(10, 220), ...seconds(10, 330)]);
      expect(phone.audio.names()).toEqual([take.filePath]);
    },
  );

  test('a call leaves no silence behind a short second half, even through a kill on the save sheet', async () => {
    await startTake(journal, 2_000);
    await phone.startCall();
    await phone.wait(4_000);
    await phone.endCall();
    await phone.until(recorder.resume());
    await phone.sing(1_000, tone(330));
    await phone.until(recorder.stop());
    const [take] = await allTakes(await relaunch());
    expect([take.durationMs, hzBySecond(take)]).toEqual([3_000, [220, 220, 330]]);
  });

  test('digital silence that no call caused keeps its length', async () => {
    expect((await saveTake(journal, 12_000, {}, () => 0)).durationMs).toBe(12_000);
    await startTake(journal, 1_000);
    await phone.sing(2_000, () => 0);
    expect((await finishTake(journal)).durationMs).toBe(3_000);
  });

  test.each([
    ['route', () => phone.setRoute('wired')],
    ['stalled', () => phone.stallMicrophone()],
  ])('%s pauses the take, says why and waits for Resume', async (cause, interrupt) => {
    await startTake(journal, 2_000);
    await interrupt();
    await phone.wait(2_000);
    await phone.foreground();
    phone.stallMicrophone(false);
    await phone.wait(1_000);
    expect(state()).toMatchObject({ phase: 'paused', cause });
    expect([phone.isCapturing(), phone.isAwake()]).toEqual([false, false]);
    expect(hzBySecond(await finishTake(journal))).toEqual([220, 220]);
  });

  test('the timer loses nothing at a pause', async () => {
    await startTake(journal, 1_070);
    for (let pauses = 0; pauses < 10; pauses++) {
      await phone.until(recorder.pause().then(recorder.resume));
      await phone.sing(570);
    }
    await phone.until(recorder.pause());
    const { elapsedMs } = state();
    expect((await finishTake(journal)).durationMs).toBe(elapsedMs);
  });

  test.each(['saved', 'recovered'])(
    'a Resume that fails says why, and the take is %s whole',
    async (ending) => {
      await startTake(journal, 2_000);
      await phone.until(recorder.pause());
      await phone.startCall('nothing');
      await expect(phone.until(recorder.resume())).rejects.toThrow('The microphone could not be opened.');
      expect(state()).toMatchObject({ phase: 'paused', elapsedMs: 2_000 });

      await phone.endCall();
      await phone.until(recorder.resume());
      await phone.sing(1_000, tone(330));
      if (ending === 'saved') await finishTake(journal);
      expect((await allTakes(await relaunch())).map(hzBySecond)).toEqual([[220, 220, 330]]);
      expect(phone.audio.names()).toHaveLength(1);
    },
  );

  test('segments at different rates keep their pitch and order', async () => {
    await startTake(journal, 1_000, tone(200));
    for (let part = 1; part < 12; part++) {
      await phone.until(recorder.pause());
      phone.setSampleRate([44_100, 16_000, 32_000][part % 3]);
      await phone.until(recorder.resume());
      await phone.sing(1_000, tone(200 + 20 * part));
    }
    const [take] = await allTakes(await relaunch());
    expect(hzBySecond(take)).toEqual(Array.from({ length: 12 }, (_, part) => 200 + 20 * part));
  });
});

describe('limits', () => {
  test('an interrupted take still stops at 20:00', async () => {
    phone.setSampleRate(8_000);
    const steady = () => 0.1;
    await startTake(journal, 5_000, steady);
    await phone.startCall();
    await phone.wait(5_000);
    await phone.endCall();
    await phone.until(recorder.resume());
    await phone.sing(1_194_000, steady);
    expect(state()).toMatchObject({ phase: 'recording', elapsedMs: 1_199_000 });
    await phone.sing(3_000, steady);
    expect(state()).toMatchObject({ cause: 'limit', elapsedMs: 1_200_000 });
    expect(phone.isCapturing()).toBe(false);
    const take = await finishTake(journal);
    expect([take.durationMs, phone.audio.decode(take.filePath)!.samples.length]).toEqual([
      1_200_000, 9_600_000,
    ]);
  });

  test('under a second is too short, and leaves nothing', async () => {
    await startTake(journal, 900);
    await phone.until(recorder.stop());
    expect(state()).toMatchObject({ phase: 'idle', cause: 'too-short' });
    expect([phone.audio.names(), countRows('drafts'), countRows('takes')]).toEqual([[], 0, 0]);
  });

  test('under 50 MB free blocks recording until there is room', async () => {
    phone.setFreeBytes(49_999_999);
    await startTake(journal, 100);
    expect(state()).toMatchObject({ phase: 'idle', cause: 'no-space' });
    expect(phone.audio.names()).toEqual([]);
    phone.setFreeBytes(50_000_000);
    await startTake(journal, 100);
    expect(state()).toMatchObject({ phase: 'recording', cause: null });
  });

  test('Resume waits for room too', async () => {
    await startTake(journal, 1_000);
    await phone.until(recorder.pause());
    phone.setFreeBytes(1_000);
    await phone.until(recorder.resume());
    await phone.sing(500);
    expect(state()).toMatchObject({ phase: 'paused', cause: 'no-space' });

    phone.setFreeBytes(50_000_000);
    await phone.until(recorder.resume());
    await phone.sing(1_000, tone(330));
    expect(hzBySecond(await finishTake(journal))).toEqual([220, 330]);
  });

  test('space running out stops the take while it can still be joined', async () => {
    await startTake(journal, 1_000);
    await phone.until(recorder.pause());
    await phone.until(recorder.resume());
    phone.setFreeBytes(15_500_000);
    await phone.sing(8_000, tone(330));
    expect(state()).toMatchObject({ phase: 'review', cause: 'low-space' });
    expect(hzBySecond(await finishTake(journal))).toEqual([220, ...seconds(5, 330)]);
  });

  if (Platform.OS === 'ios') {
    test('a write that fails stops the take and keeps its audio', async () => {
      await startTake(journal, 2_500);
      phone.setFreeBytes(0);
      await phone.sing(500);
      expect(state()).toMatchObject({ phase: 'review', cause: 'write-failed' });
      await expect(recorder.save(NO_LABEL)).rejects.toThrow('full');
      phone.setFreeBytes(1_000_000);
      expect((await finishTake(journal)).durationMs).toBe(2_500);
    });
  }

  test('a denied microphone records nothing, and works once it is allowed', async () => {
    phone.setPermission('microphone', 'undetermined', 'denied');
    await recorder.check();
    expect([state().microphoneOff, phone.prompts()]).toEqual([false, []]);
    await startTake(journal, 100);
    expect(state()).toMatchObject({ phase: 'idle', microphoneOff: true });
    expect([phone.audio.names(), countRows('drafts')]).toEqual([[], 0]);

    phone.setPermission('microphone', 'granted');
    await recorder.check();
    expect(state().microphoneOff).toBe(false);
  });
});

describe('every way out of the Recorder restores playback mode', () => {
  const steps = {
    sing: () => startTake(journal, 1_500),
    blip: () => startTake(journal, 300),
    pause: () => recorder.pause(),
    stop: () => recorder.stop(),
    save: () => recorder.save(NO_LABEL),
    discard: () => recorder.discard(),
    leave: () => recorder.leave(NO_LABEL),
    busy: () => phone.startCall('nothing'),
    refused: () => expect(recorder.record({ withTones: false })).rejects.toThrow('microphone'),
  };

  test.each([
    ['sing stop save', 1],
    ['sing pause stop save', 1],
    ['sing stop discard', 0],
    ['sing leave', 1],
    ['sing pause leave', 1],
    ['sing stop leave', 1],
    ['blip stop', 0],
    ['blip leave', 0],
    ['busy refused', 0],
  ])('%s', async (way, kept) => {
    for (const step of way.split(' ')) await steps[step]();
    await phone.flush();
    expect([phone.audioMode(), phone.isCapturing(), phone.isAwake()]).toEqual(['playback', false, false]);
    expect([state().phase, countRows('drafts')]).toEqual(['idle', 0]);
    expect([countRows('takes'), phone.audio.names().length]).toEqual([kept, kept]);
  });
});

test('double taps on Record, Pause, Resume, Stop and Save act once', async () => {
  const twice = (tap) => phone.until(Promise.all([tap(), tap()]));
  await twice(() => recorder.record({ withTones: false }));
  await phone.sing(1_000);
  await twice(recorder.pause);
  await twice(recorder.resume);
  await phone.sing(1_000, tone(330));
  expect(phone.audio.names()).toHaveLength(2);
  await twice(recorder.stop);
  const saves = await twice(() => recorder.save({ ...NO_LABEL, title: 'Twice' }));
  expect(saves).toEqual([{ id: expect.any(String), durationMs: 2_000 }, undefined]);
  expect((await allTakes(journal)).map(hzBySecond)).toEqual([[220, 330]]);
});

test('a Save that fails names the cause, and can be tried again', async () => {
  await startTake(journal, 1_000);
  await phone.until(recorder.stop());
  await expect(recorder.save({ ...NO_LABEL, title: 'x'.repeat(81) })).rejects.toThrow('up to 80 characters');
  phone.faultAtStep(2, 'failure');
  await expect(recorder.save({ ...NO_LABEL, title: 'Again' })).rejects.toThrow(/^Disk I\/O error/);
  expect([state().phase, countRows('songs')]).toEqual(['review', 0]);
  expect((await finishTake(journal, { title: 'Again' })).title).toBe('Again');
});

test('a take that can’t be saved on leaving is saved at the next launch', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await startTake(journal, 1_000);
  await phone.until(recorder.stop());
  phone.faultAtStep(1, 'failure');
  await recorder.leave(NO_LABEL);
  expect(noticesOf(journal)).toEqual([expect.stringContaining('Your take is safe')]);
  expect((await allTakes(await relaunch())).map(hzBySecond)).toEqual([[220]]);
});
