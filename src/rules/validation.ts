import {
  MAX_FEEDBACK_LENGTH,
  MAX_LYRICS_LENGTH,
  MAX_MARK_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '@/constants/limits';
import { lengthOf, sameTextKey, tidyLine, tidyParagraphs } from '@/utils/text';

/** The rules for what people type, shared by forms and services. Each returns the problem, if there is one. */
export type TextRule = (text: string) => string | undefined;

function overLimit(what: string, text: string, max: number, typed = 'This one has'): string | undefined {
  const length = lengthOf(text);
  return length > max ? `${what} can have up to ${max} characters. ${typed} ${length}.` : undefined;
}

export const isBlank = (title: string): boolean => sameTextKey(title) === '';

export const optionalTitleProblem: TextRule = (title) =>
  overLimit('A title', tidyLine(title), MAX_TITLE_LENGTH);

export const titleProblem: TextRule = (title) =>
  optionalTitleProblem(title) ?? (isBlank(title) ? 'Enter a title.' : undefined);

export const noteProblem: TextRule = (note) => overLimit('A note', tidyParagraphs(note), MAX_NOTE_LENGTH);

export const markProblem: TextRule = (text) => overLimit('A mark', tidyLine(text), MAX_MARK_LENGTH);

export const lyricsProblem: TextRule = (lyrics) =>
  overLimit('Lyrics', tidyParagraphs(lyrics), MAX_LYRICS_LENGTH, 'These have');

export const feedbackProblem: TextRule = (message) => {
  const text = tidyParagraphs(message);
  return lengthOf(text) < MIN_FEEDBACK_LENGTH
    ? `Write at least ${MIN_FEEDBACK_LENGTH} characters.`
    : overLimit('A message', text, MAX_FEEDBACK_LENGTH);
};

export function refuse(problem: string | undefined): void {
  if (problem) throw new Error(problem);
}
