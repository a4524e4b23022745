import { feedbackProblem, noteProblem, optionalTitleProblem, titleProblem } from '@/rules/validation';

test.each([
  ['title', titleProblem, 80],
  ['optional title', optionalTitleProblem, 80],
  ['note', noteProblem, 500],
  ['message', feedbackProblem, 2000],
])('a %s is counted in characters, without the spaces around it', (_, problemOf, max) => {
  for (const character of ['a', '🎵', 'e\u0301']) {
    expect(problemOf(`  ${character.repeat(max)}\n`)).toBeUndefined();
    expect(problemOf(character.repeat(max + 1))).toContain(
      `up to ${max} characters. This one has ${max + 1}.`,
    );
  }
});

test.each(['', ' \t\n', '\u200b\u00a0', '\0'])('%j is no title', (blank) => {
  expect([titleProblem(blank), optionalTitleProblem(blank)]).toEqual(['Enter a title.', undefined]);
});

test('a message needs 10 characters', () => {
  expect([' 123456789 ', '1234567890'].map(feedbackProblem)).toEqual([
    'Write at least 10 characters.',
    undefined,
  ]);
});
