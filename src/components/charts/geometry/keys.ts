import { isNatural, multiplesOf } from './axes';

/** A black key's width and length, as a share of a white key's. */
export const BLACK_SHARE = 0.62;
/** Enough keys for their pattern to read as a piano. */
const MIN_SEMITONES = 20;
const MIN_SPARE_SEMITONES = 2;

export interface Key {
  note: number;
  white: boolean;
  /** Of its middle. */
  x: number;
  width: number;
}

/** A keyboard around whole notes, ending on white keys. Those come first, to be drawn underneath. */
export function keysAround(notes: number[], width: number): Key[] {
  const [low, high] = [Math.min(...notes), Math.max(...notes)];
  const spare = Math.max(MIN_SPARE_SEMITONES, Math.ceil((MIN_SEMITONES - (high - low)) / 2));
  const whites = multiplesOf(1, low - spare, high + spare).filter(isNatural);
  const step = width / whites.length;
  return [
    ...whites.map((note, index) => ({ note, white: true, x: (index + 0.5) * step, width: step })),
    ...whites.flatMap((above, index) =>
      index > 0 && !isNatural(above - 1)
        ? { note: above - 1, white: false, x: index * step, width: BLACK_SHARE * step }
        : [],
    ),
  ];
}
