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

test('zeros before the first sound are no interruption', async () => {
  const { faults, progress } = await startCapture('take.wav');
  await phone.sing(12_000, zeros);
  expect([faults, progress.at(-1)?.recordedMs]).toEqual([[], 12_000]);
});
