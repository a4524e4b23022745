import type { ColorName } from '@/lib/palette';

/** The take in front is a fine line and the other a broad band, so that both show where they coincide. */
export const STROKES = {
  front: { color: 'foreground', weight: 1.5 },
  behind: { color: 'faint', weight: 5 },
} satisfies Record<string, { color: ColorName; weight: number }>;
