/** Accents, and Hebrew and Arabic vowel points. Marks that make another letter stay. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u0655\u0670]/g;
/** Characters that draw nothing: soft hyphen, joiners, zero-width spaces, direction marks, variation selectors. */
const ZERO_WIDTH =
  /[\u00ad\u034f\u061c\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f\ufeff]/g;
/** Letters and symbols that draw only a gap: the Hangul fillers and the blank Braille cell. */
const FILLERS = /[\u115f\u1160\u2800\u3164\uffa0]/g;
/** Letters whose accent Unicode does not split off, and signs that keyboards lack. */
const PLAIN: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  '♯': '#',
  '♭': 'b',
};
/** Punctuation that touches a letter, as in "don't", "warm-up" and "R.E.M.", which people leave out. */
const WORD_PUNCTUATION = /(?<=\p{L})['.,-]+|['.,-]+(?=\p{L})/gu;
const KATAKANA_TO_HIRAGANA = -0x60;

/** The text without what can't be seen, apart from the spaces within it. */
export const visiblePart = (text: string): string =>
  text
    .replace(ZERO_WIDTH, '')
    .replace(FILLERS, ' ')
    .replace(/[\p{Cf}\u{e0000}-\u{e0fff}]/gu, '')
    .replace(/\p{Cc}/gu, ' ')
    .trim();

export const isBlank = (text: string): boolean => visiblePart(text) === '';

/** Trims. A text with nothing to see becomes empty. */
export const tidyParagraphs = (text: string): string =>
  isBlank(text) ? '' : text.normalize('NFC').replaceAll('\0', '').trim();

/** As `tidyParagraphs`, and each run of spaces or control characters becomes one space. */
export const tidyLine = (text: string): string => tidyParagraphs(text.replace(/[\s\p{Cc}]+/gu, ' '));

/** Counts code points, so that an emoji is one character rather than two. */
export const lengthOf = (text: string): number => [...text].length;

export const clip = (text: string, maxLength: number): string => [...text].slice(0, maxLength).join('');

const foldCase = (text: string): string =>
  text
    .toLowerCase()
    // The round trip through upper case joins ß with ss. Turkish ı is a letter of its own, and would become i.
    .replace(/[^ı]+/g, (letters) => letters.toUpperCase().toLowerCase())
    .replaceAll('ς', 'σ')
    // The lower case of Turkish İ keeps a second dot.
    .replaceAll('i\u0307', 'i');

/** Equal for texts that differ only in case, spacing, Unicode form or the style of their quotes and dashes. */
export const sameTextKey = (text: string): string =>
  foldCase(
    tidyLine(
      text
        .replace(/[‘’ʼ´`]/g, "'")
        .normalize('NFKC')
        .replace(ZERO_WIDTH, '')
        .replace(FILLERS, ' '),
    ),
  )
    .replace(/[“”]/g, '"')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .normalize('NFC');

/** As `sameTextKey`, without accents or a word's punctuation, and with both kinds of kana alike. */
export const searchKey = (text: string): string =>
  sameTextKey(text)
    .normalize('NFD')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[øłđħıæœ♯♭]/g, (letter) => PLAIN[letter])
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .normalize('NFC')
    .replace(WORD_PUNCTUATION, '');

export const searchWords = (query: string): string[] =>
  [...new Set(searchKey(query).split(' '))].filter(Boolean);
