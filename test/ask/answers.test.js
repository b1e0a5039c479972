import { countCharacters, parseAnswer } from '../../src/lib/answers';

test('separates paragraphs, steps and the disclaimer', () => {
  const answer = 'Look closely.\n1. Damp. Check the walls. Then the floor.\nNot advice.';

  expect(parseAnswer(answer)).toEqual({
    paragraphs: [
      { text: 'Look closely.' },
      { number: '1', label: 'Damp.', text: 'Check the walls. Then the floor.' },
    ],
    disclaimer: 'Not advice.',
  });
});

test('counts an emoji as one character and ignores surrounding spaces', () => {
  expect(countCharacters(' a🏠 ')).toBe(2);
});
