import { hzOfMidi, noteName } from '@/audio/noteNames';
import { frameTimeMs } from './framing';
import type { Phrase, Summary, SungNote, VoiceAnalysis } from './types';

export const NO_CLEAR_SINGING = 'No clear singing found.';

/** An analysis as plain JSON, with an object for each frame. The app keeps the compact `VoiceAnalysis`. */
export type Report =
  | {
      status: 'done';
      pitchTrace: { tMs: number; hz: number | null }[];
      lowNote: string;
      highNote: string;
      dynamics: { tMs: number; dbfs: number }[];
      longestSustainMs: number;
      phrases: Phrase[];
      notes: SungNote[];
      summary: Summary;
    }
  | { status: 'failed'; message: string };

export function reportOf(analysis: VoiceAnalysis | null): Report {
  if (!analysis) return { status: 'failed', message: NO_CLEAR_SINGING };
  const { traces, summary, phrases, notes } = analysis;
  const pitchTrace = [];
  const dynamics = [];
  for (let frame = 0; frame < traces.midi.length; frame++) {
    const tMs = frameTimeMs(frame);
    const midi = traces.midi[frame];
    pitchTrace.push({ tMs, hz: Number.isNaN(midi) ? null : Math.round(100 * hzOfMidi(midi)) / 100 });
    dynamics.push({ tMs, dbfs: Math.round(100 * traces.dbfs[frame]) / 100 });
  }
  const sustain = summary.longestSustain;
  return {
    status: 'done',
    pitchTrace,
    lowNote: noteName(summary.lowMidi),
    highNote: noteName(summary.highMidi),
    dynamics,
    longestSustainMs: sustain ? sustain.endMs - sustain.startMs : 0,
    phrases,
    notes,
    summary,
  };
}
