import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { reportOf } from '@/analysis';
import { WavError } from '@/audio/wav';
import { analyzeAudio } from '@/services/studio/analyzeAudio';

import { silence, sourceOf, voice, wavOf } from '../../support/signals';
import { between, expectWithin, pitchesFrom, worstCents } from './helpers';

const longTake = sourceOf(wavOf(voice({ hz: 220, seconds: 18 })));

test.each([8_000, 11_025, 16_000, 22_050, 32_000, 44_100, 48_000, 96_000, 192_000])(
  'a %d Hz file keeps its pitch, level and length',
  async (rateHz) => {
    for (const hz of [70, 311, 1100]) {
      const file = sourceOf(wavOf(voice({ hz, seconds: 0.4, rateHz }), rateHz));
      const { pitchTrace, dynamics } = reportOf(await analyzeAudio(file));
      expect(pitchTrace).toHaveLength(37);
      expect(worstCents(between(pitchTrace, 60, 360), () => hz)).toBeLessThan(3);
      expectWithin(dynamics[18].dbfs, -20, 0.4);
    }
  },
);

test.each([22_050, 32_000, 44_100, 48_000])(
  'no whistle in a %d Hz file folds down to a note',
  async (rateHz) => {
    for (const hz of pitchesFrom(1200, 10_500, 24)) {
      const whistle = voice({ hz, seconds: 0.2, harmonics: [1], rateHz });
      expect([hz, await analyzeAudio(sourceOf(wavOf(whistle, rateHz)))]).toEqual([hz, null]);
    }
  },
);

test.each([0, 0.01, 1])('%d s of silence is no clear singing', async (seconds) => {
  expect(await analyzeAudio(sourceOf(wavOf(silence(seconds, 32_000), 32_000)))).toBeNull();
});

test('a file that is not audio is refused', async () => {
  await expect(analyzeAudio(sourceOf(new Uint8Array(100)))).rejects.toThrow(WavError);
});

test('a long take is read in parts that join without a seam, while progress rises to 1', async () => {
  const progress = [];
  const { summary } = await analyzeAudio(longTake, { onProgress: (fraction) => progress.push(fraction) });
  expectWithin(summary.longestSustain.endMs - summary.longestSustain.startMs, 18_000, 40);
  expect(progress.length).toBeGreaterThan(2);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);
});

test.each([0, 0.89])('cancelling at %d of the way stops it there', async (cancelAt) => {
  const controller = new AbortController();
  const onProgress = jest.fn((fraction) => fraction >= cancelAt && controller.abort());
  await expect(analyzeAudio(longTake, { signal: controller.signal, onProgress })).rejects.toThrow(
    'Cancelled',
  );
  expect(onProgress.mock.calls.filter(([fraction]) => fraction >= cancelAt)).toHaveLength(1);
});

test('the command prints a line for each file, and exits with 1 only if one is unreadable', () => {
  const folder = mkdtempSync(join(tmpdir(), 'analyze-'));
  const files = { sung: wavOf(voice({ hz: 185, seconds: 1 })), silent: wavOf(silence(1)), text: 'words' };
  for (const [name, bytes] of Object.entries(files)) writeFileSync(join(folder, name), bytes);
  const run = (...names) => {
    const args = ['--import', 'tsx', 'scripts/analyze.ts', ...names.map((name) => join(folder, name))];
    const { status, stdout } = spawnSync(process.execPath, args, { encoding: 'utf8' });
    return {
      status,
      lines: stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    };
  };
  const readable = run('sung', 'silent');
  const unreadable = run('text', 'missing', 'sung');
  rmSync(folder, { recursive: true });

  expect(readable).toMatchObject({
    status: 0,
    lines: [{ status: 'done', lowNote: 'F#3' }, { status: 'failed' }],
  });
  expect(unreadable).toMatchObject({
    status: 1,
    lines: [
      { status: 'error', message: 'This is not a WAV file.' },
      { status: 'error', message: expect.stringContaining('no such file') },
      { status: 'done' },
    ],
  });
});
