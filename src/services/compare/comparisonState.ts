import type { Path, Side } from '@/analysis';

export type CompareMode = 'single' | 'sync';

export interface ComparisonState {
  mode: CompareMode;
  /** The take that is sounding, or was last played or moved. A swap starts from it. */
  side: Side;
  /** Known once both takes are analyzed and line up. */
  path: Path | null;
  /** Off, the path is set aside. */
  byNote: boolean;
  /** A pair of phrases starts over when B's has ended. */
  loopsPair: boolean;
}

export const OPENING: ComparisonState = {
  mode: 'single',
  side: 0,
  path: null,
  byNote: true,
  loopsPair: false,
};
