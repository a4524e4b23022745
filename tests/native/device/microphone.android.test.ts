import { phone } from '../../doubles/phone';
import { startCapture } from './capture';

const zeros = () => 0;

test('exact zeros are an interruption only after 3 s of them', async () => {
  const { faults } = await startCapture('take.wav');
  await phone.sing(1_000);
  await phone.sing(2_900, zeros);
  await phone.sing(100);
  await phone.sing(2_900, zeros);
  expect(faults).toEqual([]);
  await phone.sing(100, zeros);
  expect(faults).toEqual(['interrupted']);
});

test('zeros before a take’s first sound are an interruption only after 15 s, and leave no file', async () => {
  const { stop, faults, progress } = await startCapture('take.wav');
  await phone.sing(14_900, zeros);
  expect([faults, progress.at(-1)?.recordedMs]).toEqual([[], 14_900]);
  await phone.sing(100, zeros);
  await stop();
  expect([faults, progress.at(-1)?.recordedMs, phone.audio.names()]).toEqual([['interrupted'], 0, []]);
});

test('a start after the activity has gone leaves the microphone off', async () => {
  phone.destroyActivity();
  await expect(startCapture('take.wav')).rejects.toThrow('could not be opened');
  expect([phone.audio.names(), phone.isCapturing()]).toEqual([[], false]);
});
