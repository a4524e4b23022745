/** Made-up melodies, and takes of them with a singer's liberties. Everything is repeatable. */
import { frameAt, type Span, type SungNote, type VoiceAnalysis } from '@/analysis';
import { hzOfMidi } from '@/audio/noteNames';

import { vibrato, voice } from './signals';

export interface ScoreNote {
  midi: number;
  beats: number;
  endsPhrase: boolean;
}

export const NOTES_PER_PHRASE = 8;
const MAJOR_SCALE = [55, 57, 59, 60, 62, 64, 65, 67, 69, 71, 72];
const MOVES = [-4, -3, -2, -2, -1, -1, -1, 0, 0, 1, 1, 1, 2, 2, 3, 4];
const BEATS = [0.5, 0.5, 0.5, 1, 1, 1, 1.5];

function seeded(seed: number): () => number {
  let state = 7_919 * seed + 104_729 * seed ** 2;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** A tune that moves mostly by step. Each seed gives another. */
export function compose(noteCount: number, seed: number): ScoreNote[] {
  const random = seeded(seed);
  const oneOf = (values: number[]): number => values[Math.floor(random() * values.length)];
  let degree = 5;
  return Array.from({ length: noteCount }, (_, index) => {
    const move = oneOf(MOVES);
    degree += MAJOR_SCALE[degree + move] ? move : -move;
    const endsPhrase = (index + 1) % NOTES_PER_PHRASE === 0;
    return { midi: MAJOR_SCALE[degree], beats: endsPhrase ? 2 : oneOf(BEATS), endsPhrase };
  });
}

export interface Manner {
  semitones?: number;
  /** Semitones by which the key has moved by the end. */
  drift?: number;
  beatMs?: number;
  leadInMs?: number;
  breathMs?: number;
  /** Chooses the slips of tuning and timing: up to 30 cents and 10% on each note. */
  seed?: number;
}

export interface Performance {
  notes: SungNote[];
  phrases: Span[];
}

/** A take as an analysis would describe it, with one note for each of the score's. */
export function perform(score: ScoreNote[], manner: Manner = {}): Performance {
  const { semitones = 0, drift = 0, beatMs = 400, leadInMs = 500, breathMs = 500, seed = 1 } = manner;
  const random = seeded(seed);
  const slip = (most: number): number => most * (2 * random() - 1);
  const phrases: Span[] = [];
  let nextMs = leadInMs;
  const notes = score.map(({ midi, beats, endsPhrase }, index) => {
    const span = { startMs: nextMs, endMs: Math.round(nextMs + beats * beatMs * (1 + slip(0.1))) };
    nextMs = span.endMs + (endsPhrase ? breathMs : 0);
    if (index === 0 || score[index - 1].endsPhrase) phrases.push({ ...span });
    phrases[phrases.length - 1].endMs = span.endMs;
    return { ...span, midi: midi + semitones + (drift * index) / score.length + slip(0.3), vibrato: null };
  });
  return { notes, phrases };
}

/** Adds a level pitch trace through each note. The phrases' pitches and the levels are of no interest. */
export function withTraces({ notes, phrases }: Performance): Omit<VoiceAnalysis, 'summary'> {
  const midi = new Float32Array(frameAt(notes[notes.length - 1].endMs)).fill(NaN);
  for (const note of notes) midi.fill(note.midi, frameAt(note.startMs), frameAt(note.endMs));
  return {
    notes,
    phrases: phrases.map((phrase) => ({ ...phrase, lowMidi: 0, highMidi: 0 })),
    traces: { midi, dbfs: new Float32Array() },
  };
}

const SLIDE_MS = 60;
const CONSONANT_MS = 40;
const TAIL_MS = 500;

/** The sound of a take, legato and with vibrato: it slides to a new pitch, and dips only to repeat one. */
export function soundOf({ notes }: Performance, rateHz = 16_000): Float32Array {
  const lengthMs = notes[notes.length - 1].endMs + TAIL_MS;
  const hzByMs = new Float32Array(lengthMs).fill(hzOfMidi(notes[0].midi));
  const gainByMs = new Float32Array(lengthMs);
  notes.forEach(({ startMs, endMs, midi }, index) => {
    const fromMidi = notes[index - 1]?.endMs === startMs ? notes[index - 1].midi : midi;
    const repeated = Math.abs(midi - fromMidi) < 0.7;
    for (let ms = 0; ms < endMs - startMs; ms++) {
      hzByMs[startMs + ms] = hzOfMidi(midi + (fromMidi - midi) * Math.max(0, 1 - ms / SLIDE_MS));
      gainByMs[startMs + ms] = repeated && ms < CONSONANT_MS ? 0.1 : 1;
    }
  });
  const swing = vibrato(1, 25);
  const hz = (seconds: number): number => hzByMs[(seconds * 1000) | 0] * swing(seconds);
  return voice({ hz, rateHz, seconds: lengthMs / 1000 }).map(
    (sample, i) => sample * gainByMs[((i * 1000) / rateHz) | 0],
  );
}
