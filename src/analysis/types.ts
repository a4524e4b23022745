/** Times are milliseconds from the take's start, pitches are fractional MIDI numbers, levels are RMS dBFS. */

export interface Span {
  startMs: number;
  endMs: number;
}

export interface HeldNote extends Span {
  midi: number;
}

export interface Vibrato {
  rateHz: number;
  /** The swing to either side of the centre. */
  extentCents: number;
}

export interface SungNote extends Span {
  /** The centre, unbent by scoops and vibrato. */
  midi: number;
  /** Null for a straight tone, and for a note too short to tell. */
  vibrato: Vibrato | null;
}

export interface Phrase extends Span {
  lowMidi: number;
  highMidi: number;
}

/** One entry a frame; see `frameTimeMs`. */
export interface Traces {
  /** NaN where unvoiced. */
  midi: Float32Array;
  dbfs: Float32Array;
}

export interface Summary {
  /** The 5th and 95th percentiles of the sung pitch. */
  lowMidi: number;
  highMidi: number;
  /** All three are null when no note was held, as in a siren. */
  lowestHeld: HeldNote | null;
  highestHeld: HeldNote | null;
  longestSustain: HeldNote | null;
  softestDbfs: number;
  loudestDbfs: number;
}

export interface VoiceAnalysis {
  traces: Traces;
  summary: Summary;
  phrases: Phrase[];
  /** In order, and never overlapping. */
  notes: SungNote[];
}
