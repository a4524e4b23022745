export interface Exercise {
  id: string;
  name: string;
  hint: string;
  /** Semitones above the round's first note. */
  intervals: number[];
  /** Whether the pitch slides from each interval to the next. */
  glides: boolean;
  beatsPerStep: number;
  defaultStartMidi: number;
  bpm: number;
}

export const EXERCISES: Exercise[] = [
  {
    id: 'arpeggio',
    name: 'Arpeggio 1-3-5-8-5-3-1',
    hint: 'Up to the octave and back, on an open vowel.',
    intervals: [0, 4, 7, 12, 7, 4, 0],
    glides: false,
    beatsPerStep: 1,
    defaultStartMidi: 48,
    bpm: 110,
  },
  {
    id: 'five-note-scale',
    name: 'Five-note scale',
    hint: 'Five steps up and down, smoothly joined.',
    intervals: [0, 2, 4, 5, 7, 5, 4, 2, 0],
    glides: false,
    beatsPerStep: 1,
    defaultStartMidi: 48,
    bpm: 120,
  },
  {
    id: 'sirens',
    name: 'Sirens',
    hint: 'Slide up an octave and down again, on “oo”.',
    intervals: [0, 12, 0],
    glides: true,
    beatsPerStep: 3,
    defaultStartMidi: 48,
    bpm: 90,
  },
  {
    id: 'lip-trill',
    name: 'Lip trill sustain',
    hint: 'One long note through loose lips.',
    intervals: [0],
    glides: false,
    beatsPerStep: 6,
    defaultStartMidi: 53,
    bpm: 80,
  },
];

/** E2 to C5. */
export const START_NOTES = { min: 40, max: 72, step: 1 };
export const TEMPOS = { min: 50, max: 180, step: 10 };
