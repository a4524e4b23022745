import {
  MAX_FEEDBACK_LENGTH,
  MAX_LYRICS_LENGTH,
  MAX_MARK_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '@/constants/limits';
import { UNLABELED } from '@/constants/vocabulary';
import { isBlank, lengthOf, sameTextKey, tidyLine, tidyParagraphs, visiblePart } from '@/utils/text';

/** The rules for what people type, shared by forms and services. Each returns the problem, if there is one. */
export type TextRule = (text: string) => string | undefined;

function overLimit(what: string, text: string, max: number, typed = 'This one has'): string | undefined {
  const length = lengthOf(text);
  return length > max ? `${what} can have up to ${max} characters. ${typed} ${length}.` : undefined;
}

export const namesNoSong = (title: string): boolean =>
  isBlank(title) || sameTextKey(title) === sameTextKey(UNLABELED);

export const optionalTitleProblem: TextRule = (title) =>
  overLimit('A title', tidyLine(title), MAX_TITLE_LENGTH);

export const titleProblem: TextRule = (title) => {
  if (isBlank(title)) return 'Enter a title.';
  if (namesNoSong(title)) return `“${UNLABELED}” is for takes without a song. Choose another title.`;
  return optionalTitleProblem(title);
};

export const noteProblem: TextRule = (note) => overLimit('A note', tidyParagraphs(note), MAX_NOTE_LENGTH);

export const markProblem: TextRule = (text) => overLimit('A mark', tidyLine(text), MAX_MARK_LENGTH);

export const lyricsProblem: TextRule = (lyrics) =>
  overLimit('Lyrics', tidyParagraphs(lyrics), MAX_LYRICS_LENGTH, 'These have');

export const feedbackProblem: TextRule = (message) => {
  const text = tidyParagraphs(message);
  return lengthOf(visiblePart(text)) < MIN_FEEDBACK_LENGTH
    ? `Write at least ${MIN_FEEDBACK_LENGTH} characters.`
    : overLimit('A message', text, MAX_FEEDBACK_LENGTH);
};

export function refuse(problem: string | undefined): void {
  if (problem) throw new Error(problem);
}
