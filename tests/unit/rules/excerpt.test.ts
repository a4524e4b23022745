import { excerptOf } from '@/rules/excerpt';

const NOTE = 'Started well, but the second verse\nwas rushed and the café was loud';

test.each([
  ['well', 'Started well, but the second verse was rushed and the café was loud'],
  ['CAFE', '…and the café was loud'],
  ['absent rush', '…verse was rushed and the café was loud'],
])('a search for %j shows %j', (query, shown) => expect(excerptOf([NOTE], query)).toBe(shown));

test('text without spaces is cut between letters', () => {
  expect(excerptOf(['今日はとても調子が良かったのでサクラを歌った'], 'さくら')).toBe(
    '…かったのでサクラを歌った',
  );
});

test('the first text that matches is shown, or none', () => {
  expect(['bridge', 'coda', ''].map((query) => excerptOf([NOTE, 'Bridge'], query))).toEqual([
    'Bridge',
    undefined,
    undefined,
  ]);
});
