/** Accents, Hebrew and Arabic vowel points, and emoji style selectors. Marks that make another letter stay. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u0655\u0670]/g;
/** Characters that draw nothing: soft hyphen, zero-width space, direction marks, word joiner, emoji style. */
const INVISIBLES = /[\u00ad\u200b\u200e\u200f\u2060\ufe0e\ufe0f]/g;
/** Letters whose accent Unicode does not split off. */
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe' };

/** Trims, and makes each run of spaces or control characters one space. */
export const tidyLine = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const tidyParagraphs = (text: string): string => text.normalize('NFC').replaceAll('\0', '').trim();

/** Counts code points, so that an emoji is one character rather than two. */
export const lengthOf = (text: string): number => [...text].length;

export const clip = (text: string, maxLength: number): string => [...text].slice(0, maxLength).join('');

/** Equal for texts that differ only in case, spacing, Unicode form or the style of their quotes. */
export const sameTextKey = (text: string): string =>
  tidyLine(text.normalize('NFKC').replace(INVISIBLES, ''))
    // The round trip through upper case joins ß with ss.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize('NFC');

/** As `sameTextKey`, and without accents. */
export const searchKey = (text: string): string =>
  sameTextKey(text)
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[øłđħæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .normalize('NFC');

export const searchWords = (query: string): string[] =>
  [...new Set(searchKey(query).split(' '))].filter(Boolean);
