import { voicedRuns } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { Phrase, Span, SungNote, VoiceAnalysis } from '@/analysis/types';
import { greatest } from '@/utils/numbers';
import { type Drift, driftOf } from './drift';
import { type Dynamics, findDynamics } from './dynamics';
import { noteAt } from './lookup';
import { findHeldNotes } from './sustain';
import { voicedMean } from './voicedMean';

export interface Sustain extends SungNote {
  drift: Drift;
}

export type PhraseTag = 'longest' | 'highest' | 'loudest';

/** What is worth hearing in a take. It follows from a saved analysis, and is not stored. */
export interface Highlights extends Dynamics {
  /** Milliseconds, by whole MIDI number. */
  timeOnNotes: Map<number, number>;
  /** The few longest held notes, longest first. */
  sustains: Sustain[];
  /** Empty for a single phrase, which stands out from nothing. */
  phraseTags: Map<Phrase, PhraseTag[]>;
}

const SUSTAIN_COUNT = 3;
/** Not all of a note need be held, so more than that many of the longest are measured. */
const CANDIDATE_COUNT = 12;

const lengthOf = ({ startMs, endMs }: Span): number => endMs - startMs;
const longestFirst = (a: Span, b: Span): number => lengthOf(b) - lengthOf(a);

function timeOnNotes(notes: SungNote[]): Highlights['timeOnNotes'] {
  const times = new Map<number, number>();
  for (const note of notes) {
    const key = Math.round(note.midi);
    times.set(key, (times.get(key) ?? 0) + lengthOf(note));
  }
  return times;
}

function* longestSustains({ traces, summary, notes }: VoiceAnalysis): Steps<Sustain[]> {
  // The summary's own leads the list, so that the two agree even for an analysis that has no notes.
  const longest = summary.longestSustain;
  if (!longest) return [];
  const candidates = [...notes].sort(longestFirst).slice(0, CANDIDATE_COUNT);
  const others = (yield* findHeldNotes(traces.midi, candidates))
    .filter(({ startMs, endMs }) => endMs <= longest.startMs || startMs >= longest.endMs)
    .sort(longestFirst);
  return [longest, ...others.slice(0, SUSTAIN_COUNT - 1)].map((sustain) => {
    const note = { ...sustain, vibrato: noteAt(notes, sustain.startMs)?.vibrato ?? null };
    return { ...note, drift: driftOf(traces, note) };
  });
}

function* tagPhrases({ traces, phrases }: VoiceAnalysis): Steps<Highlights['phraseTags']> {
  const measures: [PhraseTag, (phrase: Phrase) => number][] = [
    ['longest', lengthOf],
    ['highest', (phrase) => phrase.highMidi],
    ['loudest', (phrase) => voicedMean(traces, 'dbfs', phrase)],
  ];
  const tags = new Map<Phrase, PhraseTag[]>();
  if (phrases.length < 2) return tags;
  for (const [tag, measure] of measures) {
    yield;
    const phrase = greatest(phrases, measure)!;
    tags.set(phrase, [...(tags.get(phrase) ?? []), tag]);
  }
  return tags;
}

export function* findHighlights(analysis: VoiceAnalysis): Steps<Highlights> {
  const { traces, notes } = analysis;
  return {
    ...(yield* findDynamics(traces.dbfs, yield* voicedRuns(traces.midi))),
    timeOnNotes: timeOnNotes(notes),
    sustains: yield* longestSustains(analysis),
    phraseTags: yield* tagPhrases(analysis),
  };
}
