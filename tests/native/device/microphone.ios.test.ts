import { phone } from '../../doubles/phone';
import { startCapture } from './capture';

test('with Bluetooth, a take uses the phone’s microphone and a warm-up the headset’s', async () => {
  await phone.setRoute('bluetooth');
  for (const [withTones, input] of [
    [false, 'built-in'],
    [true, 'bluetooth'],
  ] as const) {
    const { stop, faults } = await startCapture(`${input}.wav`, { withTones });
    await phone.sing(1_000);
    expect([phone.input(), faults]).toEqual([input, []]);
    await stop();
  }
});

test('a wired headset’s microphone is left in use', async () => {
  await phone.setRoute('wired');
  await startCapture('take.wav');
  await phone.sing(1_000);
  expect(phone.input()).toBe('wired');
});

test('a full disk is a failed write, and the audio so far stays', async () => {
  const { stop, faults } = await startCapture('take.wav');
  phone.setFreeBytes(64_000);
  await phone.sing(2_000);
  await stop();
  expect([faults, phone.audio.read('take.wav').length]).toEqual([['write-failed'], 4096 + 64_000]);
});

test('an ordinary segment is never replaced by its spare copy, which is then removed', async () => {
  const { stop } = await startCapture('take.wav');
  await phone.sing(7_500);
  expect(phone.scratch.names()).toHaveLength(1);
  await stop();
  expect([phone.audio.decode('take.wav')?.samples.length, phone.scratch.names()]).toEqual([240_000, []]);
});

test('a copy made just after the file was emptied does not replace the good one', async () => {
  const { stop } = await startCapture('take.wav');
  await phone.sing(3_000);
  await phone.resetMediaServices();
  await phone.wait(2_000);
  await stop();
  expect([phone.audio.read('take.wav').length, phone.scratch.names()]).toEqual([4096 + 128_000, []]);
});

test('a restart of the media services leaves finished segments alone', async () => {
  const first = await startCapture('take.wav');
  await phone.sing(1_000);
  await first.stop();
  const second = await startCapture('take.1.wav');
  await phone.resetMediaServices();
  expect(second.faults).toEqual(['interrupted']);
  expect(phone.audio.decode('take.wav')?.samples).toHaveLength(32_000);
});
