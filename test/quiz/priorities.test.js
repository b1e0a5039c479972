import { cases, homes } from '../../server/tests/properties/priority_cases.json';
import {
  calculateMatchScore,
  evaluatePriority,
  listMetPriorities,
  rankHomes,
} from '../../src/lib/quiz';

test.each(cases)('scores homes as the server does: $name', ({ priorityIds, expectedScores }) => {
  const scores = Object.entries(homes).map(([name, home]) => [
    name,
    calculateMatchScore(home, priorityIds),
  ]);

  expect(Object.fromEntries(scores)).toEqual(expectedScores);
});

test('ranks the best match first and keeps the input order of ties', () => {
  const ranked = rankHomes([homes.noFacts, homes.terrace, homes.flat], ['commute']);

  expect(ranked).toEqual([homes.flat, homes.noFacts, homes.terrace]);
});

test('keeps the input order when the quiz has not been taken', () => {
  expect(rankHomes([homes.flat, homes.terrace], null)).toEqual([homes.flat, homes.terrace]);
});

test('evaluates an unset field as null', () => {
  expect(evaluatePriority(homes.noFacts, 'space')).toBeNull();
});

test('ignores a stored priority id that is not defined', () => {
  expect(listMetPriorities(homes.terrace, ['moat', 'garden'])).toEqual(['garden']);
});
