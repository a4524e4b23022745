import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/constants/limits';
import type { SongSuggestion } from '@/db/songs';
import { NO_LABEL, type TakeLabel } from '@/services/takes/label';
import { clip, tidyLine, tidyParagraphs } from '@/utils/text';

/** `kind` is for when there is no song, or it has no takes yet. */
export const labelForSong = (song?: SongSuggestion | null, kind = NO_LABEL.kind): TakeLabel => ({
  title: song?.title ?? '',
  kind: song?.lastKind ?? kind,
  note: '',
});

export const labelForWarmUp = (name: string): TakeLabel => ({ title: name, kind: 'warmup', note: '' });

/** What was typed, cut to its limits, for a take that is saved with nobody there to shorten it. */
export const withinLimits = (label: TakeLabel): TakeLabel => ({
  ...label,
  title: clip(tidyLine(label.title), MAX_TITLE_LENGTH),
  note: clip(tidyParagraphs(label.note), MAX_NOTE_LENGTH),
});
