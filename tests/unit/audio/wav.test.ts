import * as fc from 'fast-check';

import {
  encodeWav,
  endOfSignal,
  readSamples,
  readUnfinishedLayout,
  readWavLayout,
  WAV_HEADER_BYTES,
  WavError,
} from '@/audio/wav';

import { emptyHeader } from '../../doubles/audio/wavHeader';
import { sourceOf } from '../../support/signals';

const RUNS = { seed: 44, numRuns: 500 };
const audio = fc.int16Array({ maxLength: 200, size: 'max' });
const rate = fc.integer({ min: 8_000, max: 192_000 });

/** Reads a whole file, and fails if the reader asks for more than there is. */
async function readAll(bytes: Uint8Array, readLayout = readWavLayout) {
  const source = {
    size: bytes.length,
    read(offset: number, length: number) {
      expect(offset >= 0 && length >= 0 && offset + length <= bytes.length).toBe(true);
      return sourceOf(new Uint8Array(bytes)).read(offset, length);
    },
  };
  const layout = await readLayout(source);
  return { ...layout, samples: await readSamples(source, layout, 0, Infinity) };
}

test('a truncated file gives the audio that is there, or a clear error if its header is cut', () =>
  fc.assert(
    fc.asyncProperty(audio, rate, fc.nat(500), async (samples, rateHz, length) => {
      const reading = readAll(encodeWav(samples, rateHz).subarray(0, length));
      if (length < WAV_HEADER_BYTES) return expect(reading).rejects.toThrow(WavError);
      expect(await reading).toMatchObject({
        rateHz,
        samples: samples.slice(0, (length - WAV_HEADER_BYTES) >> 1),
      });
    }),
    RUNS,
  ));

test.each([readWavLayout, readUnfinishedLayout])(
  'a garbled file gives %p audio from within it, or a clear error',
  (reader) => {
    const damage = fc.array(fc.tuple(fc.nat(70), fc.oneof(fc.nat(255), fc.constantFrom(0, 255))), {
      maxLength: 4,
    });
    return fc.assert(
      fc.asyncProperty(
        audio,
        fc.constantFrom(44, 64),
        damage,
        fc.nat(900),
        async (samples, headerLength, edits, length) => {
          const bytes = Buffer.concat([
            emptyHeader(32_000, headerLength),
            Buffer.from(samples.buffer),
          ]).subarray(0, length);
          for (const [at, byte] of edits) bytes[at] = byte;
          const outcome = await readAll(bytes, reader).catch((error) => error);
          if (outcome instanceof WavError) return expect(outcome.message).toMatch(/^Th.+\.$/);
          expect(outcome.rateHz).toBeGreaterThanOrEqual(8_000);
          expect(outcome.samples).toHaveLength(outcome.sampleCount);
        },
      ),
      { ...RUNS, numRuns: 2_000 },
    );
  },
);

test.each([
  [20, 3, 'not 16-bit PCM'],
  [22, 2, '2 channels'],
  [24, 100, 'sample rate of 100 Hz'],
  [34, 24, 'not 16-bit PCM'],
])('a header with the field at byte %d set to %d is refused: %s', async (at, value, message) => {
  const header = emptyHeader(32_000, 44);
  header.writeUInt16LE(value, at);
  await expect(readAll(header)).rejects.toThrow(message);
});

test.each([
  ['sound is audio', [3, 0, 4], [1, 2, 3, 0, 4]],
  ['zeros are not', [0, 0, 0], [1, 2]],
])('beyond the stated size of an unfinished file, %s', async (_, beyond, wanted) => {
  const bytes = Buffer.concat([
    encodeWav(Int16Array.of(1, 2), 32_000),
    Buffer.from(Int16Array.from(beyond).buffer),
  ]);
  expect([...(await readAll(bytes, readUnfinishedLayout)).samples]).toEqual(wanted);
  expect([...(await readAll(bytes)).samples]).toEqual([1, 2]);
});

test.each([0, 1, 34_464, 34_465, 100_000])(
  'a signal that ends at sample %d is found behind its silence',
  async (end) => {
    const source = sourceOf(encodeWav(new Int16Array(100_000).fill(-1, 0, end), 32_000));
    expect(await endOfSignal(source, await readWavLayout(source))).toBe(end);
  },
);
