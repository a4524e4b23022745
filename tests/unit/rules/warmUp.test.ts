import { analyze } from '@/analysis';
import { midiOfHz } from '@/audio/noteNames';
import { renderTones, TONE_RATE_HZ } from '@/audio/tones';
import { EXERCISES, START_NOTES, TEMPOS } from '@/constants/exercises';
import { cueAt, fitWarmUp, planWarmUp } from '@/rules/warmUp';

const [ARPEGGIO, SCALE, SIRENS, TRILL] = EXERCISES;
const SAMPLES_PER_MS = TONE_RATE_HZ / 1000;

const planOf = (asked) => planWarmUp(fitWarmUp(asked));
const notesOf = (plan, round: number) =>
  plan.tones.filter((tone) => tone.round === round).flatMap(({ path }) => path);

test.each([
  [ARPEGGIO, [48, 52, 55, 60, 55, 52, 48]],
  [SCALE, [48, 50, 52, 53, 55, 53, 52, 50, 48]],
  [SIRENS, [48, 60, 48]],
  [TRILL, [48]],
])('$name rises a semitone each round, for an octave or up to C6', (exercise, notes) => {
  const plan = planOf({ exercise, startMidi: 48, bpm: 100 });
  expect([plan.rounds, notesOf(plan, 0), notesOf(plan, 1)]).toEqual([
    13,
    notes,
    notes.map((note) => note + 1),
  ]);
  const highest = planOf({ exercise, startMidi: START_NOTES.max, bpm: 100 });
  expect(Math.max(...notesOf(highest, highest.rounds - 1))).toBe(84);
});

test.each(EXERCISES)('$name ends on the top note that was set', (exercise) => {
  const plan = planOf({ exercise, startMidi: 60, topMidi: 77 });
  expect(Math.max(...plan.tones.flatMap(({ path }) => path))).toBe(77);
});

test('a top note under the first round’s gives way, and stored nonsense is brought within limits', () => {
  expect(planOf({ exercise: ARPEGGIO, startMidi: 62, topMidi: 72 }).rounds).toBe(1);
  expect(fitWarmUp({ exercise: SCALE, startMidi: 0, topMidi: 200, bpm: -5 })).toMatchObject({
    startMidi: START_NOTES.min,
    topMidi: 84,
    bpm: TEMPOS.min,
  });
});

test('the cue follows the notes, the glide and the breath between rounds', () => {
  const arpeggio = planOf({ exercise: ARPEGGIO, startMidi: 48, bpm: 60 });
  expect([0, 3_500, 7_000, 9_000].map((ms) => cueAt(arpeggio, ms))).toEqual([
    { round: 0, midi: 48 },
    { round: 0, midi: 60 },
    { round: 0, midi: null },
    { round: 1, midi: 49 },
  ]);
  const sirens = planOf({ exercise: SIRENS, startMidi: 48, bpm: 60 });
  expect([1_500, 3_000, 4_500].map((ms) => cueAt(sirens, ms).midi)).toEqual([54, 60, 54]);
});

describe.each(
  EXERCISES.flatMap((exercise) => [START_NOTES.min, 70].map((startMidi) => ({ exercise, startMidi }))),
)('$exercise.name from MIDI $startMidi', (choice) => {
  const plan = planOf({ ...choice, bpm: TEMPOS.max });
  const tones = plan.tones.filter(({ round }) => round < 3);
  let samples: Int16Array;
  beforeAll(async () => {
    samples = await renderTones(tones, (3 * plan.durationMs) / plan.rounds);
  });

  test('sounds the pitch that is shown, by our own analysis', () => {
    const { pitchTrace } = analyze(new Float32Array(samples).map((sample) => sample / 32_768));
    for (const { startMs, lengthMs } of tones) {
      for (const share of [0.2, 0.4, 0.6, 0.8]) {
        const { tMs, hz } = pitchTrace.find((point) => point.tMs >= startMs + share * lengthMs);
        const cents = 100 * (midiOfHz(hz) - cueAt(plan, tMs).midi!);
        expect(Math.abs(cents)).toBeLessThan(choice.exercise.glides ? 10 : 3);
      }
    }
  });

  test('has no clicks', () => {
    const peak = (from: number, to: number) =>
      samples.subarray(from, to).reduce((most, sample) => Math.max(most, sample, -sample), 0);
    for (const { startMs, lengthMs } of tones) {
      const [first, end] = [startMs * SAMPLES_PER_MS, (startMs + lengthMs) * SAMPLES_PER_MS];
      expect(Math.max(peak(first, first + SAMPLES_PER_MS), peak(end - SAMPLES_PER_MS, end))).toBeLessThan(
        100,
      );
    }
    // The waveform's steepest slope is 3.9 times its fundamental's; a jump or an overflow would be steeper.
    const topHz = 440 * 2 ** ((Math.max(...notesOf(plan, 2)) - 69) / 12);
    let steepest = 0;
    for (let i = 1; i < samples.length; i++) {
      const step = samples[i] - samples[i - 1];
      if (step > steepest || -step > steepest) steepest = Math.abs(step);
    }
    expect(steepest).toBeLessThan((4.1 * 11_000 * 2 * Math.PI * topHz) / TONE_RATE_HZ);
  });
});
