const NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

export const midiOfHz = (hz: number): number => 69 + 12 * Math.log2(hz / 440);
export const hzOfMidi = (midi: number): number => 440 * 2 ** ((midi - 69) / 12);

/** The nearest note, such as "F#3". */
export function noteName(midi: number): string {
  const note = Math.round(midi);
  return `${NAMES[note % 12]}${Math.floor(note / 12) - 1}`;
}
