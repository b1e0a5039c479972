import fc from 'fast-check';

import { calculateTopPriorities, listQuestions, PRIORITY_IDS } from '../../src/lib/quiz';

function buildAnswers(optionIndexes) {
  return optionIndexes.reduce((answers, optionIndex, questionIndex) => {
    const question = listQuestions(answers)[questionIndex];
    return { ...answers, [question.id]: question.priorityIds[optionIndex] };
  }, {});
}

test('has ten questions of four options', () => {
  const optionCounts = listQuestions({}).map(({ priorityIds }) => new Set(priorityIds).size);

  expect(optionCounts).toEqual(Array(10).fill(4));
});

test.each(PRIORITY_IDS)('offers %s in exactly three of the fixed questions', (priorityId) => {
  const fixedQuestions = listQuestions({}).slice(0, -1);

  const offers = fixedQuestions.filter(({ priorityIds }) => priorityIds.includes(priorityId));

  expect(offers).toHaveLength(3);
});

test('offers the most voted priorities in the final question', () => {
  const answers = buildAnswers([0, 2, 0, 0, 1, 1, 3, 1, 0]);

  expect(listQuestions(answers)[9].priorityIds).toEqual([
    'garden',
    'parking',
    'low_bills',
    'character',
  ]);
});

test('ranks the final answer first and the rest by votes', () => {
  const answers = buildAnswers([0, 2, 0, 0, 1, 1, 3, 1, 0, 3]);

  expect(calculateTopPriorities(answers)).toEqual(['character', 'garden', 'parking']);
});

test('returns three distinct chosen priorities for any complete answers', () => {
  const optionIndexes = fc.array(fc.nat(3), { minLength: 10, maxLength: 10 });

  fc.assert(
    fc.property(optionIndexes.map(buildAnswers), (answers) => {
      const topIds = calculateTopPriorities(answers);
      expect(new Set(topIds).size).toBe(3);
      expect(Object.values(answers)).toEqual(expect.arrayContaining(topIds));
    }),
    { seed: 1 },
  );
});
