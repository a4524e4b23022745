import { packTraces, unpackTraces } from '@/services/studio/traceCodec';

test('the stored form does not change', async () => {
  const traces = { midi: Float32Array.of(69, NaN, 37.25), dbfs: Float32Array.of(-20, -100, -3.5) };
  const bytes = [0xf4, 0x1a, 40, 0, 0, 200, 0x8d, 0x0e, 7];
  const blocks = [Buffer.from(bytes).toString('base64')];
  expect(await packTraces(traces)).toEqual(blocks);
  expect(await unpackTraces(blocks)).toEqual(traces);
});

test.each([0, 1, 12_000, 30_001])(
  '%d frames come back within half a cent and a quarter decibel',
  async (count) => {
    const midi = Float32Array.from({ length: count }, (_, i) =>
      i % 7 === 3 ? NaN : 37 + ((i * 0.6183) % 48),
    );
    const dbfs = Float32Array.from({ length: count }, (_, i) => -((i * 0.377) % 100));
    const blocks = await packTraces({ midi, dbfs });
    const back = await unpackTraces(blocks);
    const differs = (original, tolerance) => (value, i) =>
      !Object.is(value, original[i]) && !(Math.abs(value - original[i]) <= tolerance);

    expect(blocks.filter((block) => block.length > 64_000)).toEqual([]);
    expect([back.midi.length, back.dbfs.length]).toEqual([count, count]);
    expect(back.midi.findIndex(differs(midi, 0.00501))).toBe(-1);
    expect(back.dbfs.findIndex(differs(dbfs, 0.25))).toBe(-1);
  },
);

test('a level over full scale is stored as full scale', async () => {
  const blocks = await packTraces({ midi: Float32Array.of(60), dbfs: Float32Array.of(0.8) });
  expect((await unpackTraces(blocks)).dbfs[0]).toBeCloseTo(0);
});
