import { Platform } from 'react-native';

import { readWavLayout } from '@/audio/wav';
import { device } from '@/device';

import { hardware } from '../../doubles/audio/hardware';
import { phone, tone } from '../../doubles/phone';
import { startCapture } from './capture';

const { microphone, speaker, files } = device;

test('records what was sung, sample for sample, and reports ten times a second', async () => {
  const { stop, progress, faults } = await startCapture('take.wav');
  await phone.sing(2_000, tone(440, 0.5));
  await stop();

  const { rateHz, samples } = phone.audio.decode('take.wav')!;
  expect([rateHz, samples.length]).toEqual([32_000, 64_000]);
  expect(samples[40_001]).toBe(Math.round(32_768 * tone(440, 0.5)(40_001 / 32_000)));
  expect(progress.map(({ recordedMs }) => recordedMs)).toEqual(
    Array.from({ length: 20 }, (_, i) => 100 * (i + 1)),
  );
  expect(progress[5].levelDb).toBeCloseTo(-9.03, 1);
  expect(faults).toEqual([]);
});

test('says too loud for a clipped voice only', async () => {
  const { progress } = await startCapture('take.wav');
  await phone.sing(100, tone(440, 0.3));
  await phone.sing(100, tone(440, 1.3));
  expect(progress.map(({ tooLoud }) => tooLoud)).toEqual([false, true]);
});

test('counts time at the rate that the phone really gives', async () => {
  phone.setSampleRate(48_000);
  const { stop, progress } = await startCapture('take.wav');
  await phone.sing(1_000);
  await stop();
  expect(progress.at(-1)?.recordedMs).toBe(1_000);
  expect(phone.audio.decode('take.wav')?.rateHz).toBe(48_000);
});

test('a kill leaves the audio on disk', async () => {
  await startCapture('take.wav');
  await phone.sing(10_000);
  await phone.kill();

  expect(phone.isCapturing()).toBe(false);
  const layout = await readWavLayout((await files.audio.open('take.wav', 'read'))!);
  expect(layout).toEqual({
    rateHz: 32_000,
    sampleCount: 320_000,
    dataOffset: Platform.OS === 'ios' ? 4096 : 44,
  });
});

test('stopping twice frees the microphone, and the listener hears no more', async () => {
  const { stop, progress, faults } = await startCapture('take.wav');
  await phone.sing(500);
  await Promise.all([stop(), stop()]);
  await phone.setRoute('wired');
  await phone.sing(1_000);
  expect([progress.length, faults, phone.isCapturing(), jest.getTimerCount()]).toEqual([5, [], false, 0]);
});

test('never records over an existing file', async () => {
  phone.audio.write('take.wav', Uint8Array.of(1, 2, 3));
  await expect(startCapture('take.wav')).rejects.toThrow('already holds a recording');
  expect([...phone.audio.read('take.wav')]).toEqual([1, 2, 3]);
});

test('a start during a call names the cause and leaves nothing behind', async () => {
  await phone.startCall('nothing');
  await expect(startCapture('take.wav')).rejects.toThrow('A call or another app');
  expect([phone.audio.names(), phone.isCapturing()]).toEqual([[], false]);
});

test.each([
  ['RECORD_AUDIO permission has not been granted', 'Microphone access is off.'],
  ['No input port found', 'No microphone was found.'],
  ['No supported audio configuration found for this device.', 'no format that the app can record'],
  ['Audio recording error: Failed to prepare recorder', 'Storage may be full.'],
  ['write failed: ENOSPC (No space left on device)', 'Storage is full.'],
  ['Something new', 'The microphone could not be opened. Something new'],
])('a start that fails with “%s” says so, and keeps the cause', async (failure, message) => {
  hardware.startFailure = failure;
  await expect(startCapture('take.wav')).rejects.toMatchObject({
    message: expect.stringContaining(message),
    cause: { message: failure },
  });
});

test('a call is one fault, and the audio before it is kept', async () => {
  const { stop, faults } = await startCapture('take.wav');
  await phone.sing(1_000);
  await phone.startCall();
  await phone.wait(5_000);
  expect(faults).toEqual(['interrupted']);
  await stop();
  await phone.endCall();
  expect(Math.max(...phone.audio.decode('take.wav')!.samples.slice(31_000, 32_000))).toBeGreaterThan(8_000);
});

test.each([
  ['builtIn', 'wired'],
  ['wired', 'builtIn'],
  ['builtIn', 'bluetooth'],
] as const)('a route change from %s to %s is a fault', async (from, to) => {
  await phone.setRoute(from);
  const { faults } = await startCapture('take.wav');
  await phone.sing(1_000);
  await phone.setRoute(to);
  await phone.sing(1_000);
  expect(faults).toEqual(['route']);
});

test('a quiet room is no fault, and a stalled microphone reports no progress', async () => {
  const { progress, faults } = await startCapture('take.wav');
  await phone.sing(1_000);
  await phone.wait(10_000);
  phone.stallMicrophone();
  await phone.sing(2_000);
  expect([progress.at(-1)?.recordedMs, faults]).toEqual([11_000, []]);
});

test('a player can load, pause and end while recording goes on', async () => {
  const tones = await startCapture('tones.wav');
  await phone.sing(1_000);
  await tones.stop();

  const { progress, faults } = await startCapture('take.wav', { withTones: true });
  const player = await speaker.load((await files.audio.locate('tones.wav')).uri, () => {});
  player.play();
  await phone.sing(500);
  expect(phone.sounding()).toHaveLength(1);
  await phone.sing(1_500);
  player.release();
  await phone.sing(1_000);
  expect([phone.audioMode(), progress.at(-1)?.recordedMs, faults]).toEqual(['recording', 3_000, []]);
});

test('release returns the session to playback', async () => {
  await (await startCapture('take.wav')).stop();
  await microphone.release();
  expect(phone.audioMode()).toBe('playback');
});

test.each(['granted', 'denied'] as const)('asks for permission once, and it is %s', async (answer) => {
  phone.setPermission('microphone', 'undetermined', answer);
  expect(await microphone.permission()).toBe('undetermined');
  expect([await microphone.requestPermission(), await microphone.requestPermission()]).toEqual([
    answer,
    answer,
  ]);
  expect([await microphone.permission(), phone.prompts()]).toEqual([answer, ['microphone']]);
});
