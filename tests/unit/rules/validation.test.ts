import {
  feedbackProblem,
  lyricsProblem,
  markProblem,
  noteProblem,
  optionalTitleProblem,
  titleProblem,
} from '@/rules/validation';

test.each([
  ['title', titleProblem, 80],
  ['optional title', optionalTitleProblem, 80],
  ['note', noteProblem, 500],
  ['mark', markProblem, 200],
  ['message', feedbackProblem, 2000],
])('a %s is counted in characters, without the spaces around it', (_, problemOf, max) => {
  for (const character of ['a', '🎵', 'e\u0301']) {
    expect(problemOf(`  ${character.repeat(max)}\n`)).toBeUndefined();
    expect(problemOf(character.repeat(max + 1))).toContain(
      `up to ${max} characters. This one has ${max + 1}.`,
    );
  }
});

test.each(['', ' \t\n', '\u200b\u00a0', '\0', '\u200d\u200c', '\u3164', '\u2800', '\u2063\u{e0020}'])(
  '%j is no title',
  (blank) => {
    expect([titleProblem(blank), optionalTitleProblem(blank)]).toEqual(['Enter a title.', undefined]);
  },
);

test('lyrics have a limit too', () => {
  expect([10_000, 10_001].map((length) => lyricsProblem('🎵'.repeat(length)))).toEqual([
    undefined,
    'Lyrics can have up to 10000 characters. These have 10001.',
  ]);
});

test('no song can be called Unlabeled', () => expect(titleProblem(' unlabeled')).toContain('Choose another'));

test('invisible characters make no message', () => {
  expect(feedbackProblem('\u200b\u3164'.repeat(10))).toBe('Write at least 10 characters.');
});

test('a message needs 10 characters', () => {
  expect([' 123456789 ', '1234567890'].map(feedbackProblem)).toEqual([
    'Write at least 10 characters.',
    undefined,
  ]);
});
