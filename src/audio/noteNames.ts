/** Whether the black keys are named from the note below or the note above. */
export type Spelling = 'sharps' | 'flats';

const NAMES: Record<Spelling, string[]> = {
  sharps: ['C', 'C♯', 'D', 'D♯', 'E', 'F', 'F♯', 'G', 'G♯', 'A', 'A♯', 'B'],
  flats: ['C', 'D♭', 'D', 'E♭', 'E', 'F', 'G♭', 'G', 'A♭', 'A', 'B♭', 'B'],
};

export const midiOfHz = (hz: number): number => 69 + 12 * Math.log2(hz / 440);
export const hzOfMidi = (midi: number): number => 440 * 2 ** ((midi - 69) / 12);

/** The nearest note as a singer reads it: "A♯3" or "B♭3". */
export function spellNote(midi: number, spelling: Spelling): string {
  const note = Math.round(midi);
  return `${NAMES[spelling][note % 12]}${Math.floor(note / 12) - 1}`;
}

/** "B♭2–E4", or one name when both ends are the same note. */
export function spellSpan(span: { lowMidi: number; highMidi: number }, spelling: Spelling): string {
  const [low, high] = [spellNote(span.lowMidi, spelling), spellNote(span.highMidi, spelling)];
  return low === high ? low : `${low}–${high}`;
}

/** The nearest note in ASCII, for other programs to read: "A#3". */
export const noteName = (midi: number): string => spellNote(midi, 'sharps').replace('♯', '#');
