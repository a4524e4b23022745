import { meter, SILENCE_DB } from '@/device/microphone/metering';

const sine = (amplitude: number) =>
  Int16Array.from({ length: 3_200 }, (_, i) =>
    Math.max(-32_768, Math.min(32_767, Math.round(32_768 * amplitude * Math.sin((2 * Math.PI * i) / 80)))),
  );

test.each([0, -6, -20, -50])('a sine that peaks at %i dBFS reads 3 dB lower', (peakDb) => {
  expect(meter(sine(10 ** (peakDb / 20))).levelDb).toBeCloseTo(peakDb - 3.01, 1);
});

test('only exact zeros read as silence', () => {
  const samples = new Int16Array(3_200);
  expect(meter(samples)).toEqual({ levelDb: SILENCE_DB, tooLoud: false });
  samples[0] = 1;
  expect(meter(samples).levelDb).toBeGreaterThan(SILENCE_DB);
});

test('clipping is too loud; a strong voice and a click are not', () => {
  const click = sine(0.1);
  click.set([32_767, -32_768]);
  expect([sine(1.1), sine(0.9), click].map((samples) => meter(samples).tooLoud)).toEqual([
    true,
    false,
    false,
  ]);
});
