import { lengthOf, searchKey, searchWords, tidyLine } from '@/utils/text';

/** What a row's line is sure to show on a narrow phone, in Latin letters. Others may be twice as wide. */
const LINE_LENGTH = 16;

/** The length of the shortest start of `letters` that holds `word`. A key's letters don't map one to one. */
function endOfMatch(letters: string[], word: string): number {
  let [tooShort, enough] = [0, letters.length];
  while (enough - tooShort > 1) {
    const middle = (tooShort + enough) >> 1;
    if (searchKey(letters.slice(0, middle).join('')).includes(word)) enough = middle;
    else tooShort = middle;
  }
  return enough;
}

function fromMatch(text: string, word: string): string {
  const letters = [...tidyLine(text)];
  const end = endOfMatch(letters, word);
  const start = Math.max(0, end - lengthOf(word));
  const earliest = Math.min(start, end - (word < '\u1100' ? LINE_LENGTH : LINE_LENGTH / 2));
  if (earliest <= 0) return letters.join('');
  const wordStart = letters.indexOf(' ', earliest - 1) + 1;
  return `…${letters.slice(wordStart > 0 && wordStart <= start ? wordStart : earliest).join('')}`;
}

/** The first of `texts` that holds a word of the query, as one line that begins shortly before that word. */
export function excerptOf(texts: string[], query: string): string | undefined {
  for (const word of searchWords(query)) {
    const text = texts.find((candidate) => searchKey(candidate).includes(word));
    if (text) return fromMatch(text, word);
  }
}
