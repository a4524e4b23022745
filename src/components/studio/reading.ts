/** What the readout shows for a place of the playhead, and where its arrows lead from there. */
import { frameAt, lastStarted, noteAt, type SungNote, type VoiceAnalysis } from '@/analysis';

export const firstSungMs = ({ notes, phrases }: VoiceAnalysis): number =>
  (notes[0] ?? phrases[0])?.startMs ?? 0;

/** The longest scoop into a take's first note that the readout passes over. */
const LEAD_IN_MS = 250;

/** Until the singing begins, the readout looks ahead to the first note. */
function readMs(analysis: VoiceAnalysis, positionMs: number): number {
  const waiting = positionMs < (analysis.phrases[0]?.startMs ?? 0) + LEAD_IN_MS;
  // A player may report a hair less than the start of the note that it was sent to.
  return Math.max(Math.round(positionMs), waiting ? firstSungMs(analysis) : 0);
}

export const noteInReadout = (analysis: VoiceAnalysis, positionMs: number): SungNote | undefined =>
  noteAt(analysis.notes, readMs(analysis, positionMs));

/** For where there is no note, as in a glide. Undefined in silence. */
export const pitchInReadout = (analysis: VoiceAnalysis, positionMs: number): number | undefined =>
  analysis.traces.midi[frameAt(readMs(analysis, positionMs))] || undefined;

/** The notes before and after the one in the readout, or on either side of a pause. */
export function neighbourNotes(
  analysis: VoiceAnalysis,
  positionMs: number,
): { previous?: SungNote; next?: SungNote } {
  const { notes } = analysis;
  const index = lastStarted(notes, readMs(analysis, positionMs));
  return { previous: notes[noteInReadout(analysis, positionMs) ? index - 1 : index], next: notes[index + 1] };
}
