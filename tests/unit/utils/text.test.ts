import { sameTextKey, searchKey, searchWords, tidyLine } from '@/utils/text';

test.each([
  ['Été', ' e\u0301TE\u0301 '],
  ['Straße', 'STRASSE'],
  ['Οδός', 'ΟΔΌΣ'],
  ['It’s  me', "it's\u00a0me"],
  ['Ｂｌｕｅ', 'bl\u200bue'],
  ['❤️', '❤'],
  ['İstanbul', 'istanbul'],
  ['Aria – live', 'aria - live'],
  ['\u202aBlue\u202c\u3164', 'blue'],
])('%j and %j are the same title', (a, b) => expect(sameTextKey(a)).toBe(sameTextKey(b)));

test.each([
  ['Søren Łódź', 'soren lodz'],
  ['Kır', 'Kir'],
  ['Don’t', 'dont'],
  ['F♯4 to B♭4', 'f#4 to bb4'],
  ['サクラ', 'さくら'],
  ['ｶﾞｯｺｳ', 'がっこう'],
  ['Warm‑up', 'warmup'],
  ['R.E.M.', 'rem'],
  ['שָׁלוֹם', 'שלום'],
])('%j is found by %j, but is another title', (title, query) => {
  expect(searchKey(title)).toBe(searchKey(query));
  expect(sameTextKey(title)).not.toBe(sameTextKey(query));
});

test('marks that make another letter are kept in a search', () => {
  expect(searchKey('がっこう')).not.toBe(searchKey('かっこう'));
});

test('lines and queries are tidied', () => {
  expect(tidyLine(' Blue\n\0 Morning ')).toBe('Blue Morning');
  expect(searchWords(' La  la LÀ 50% ')).toEqual(['la', '50%']);
});
