import { countJointRatings, rankByJointRating } from '../../src/lib/partner';

const OWNER_IDS = ['priya', 'tom'];

const buildHome = (id, priya, tom, status = 'viewed') => ({ id, status, ratings: { priya, tom } });

const rankIds = (...homes) => rankByJointRating(homes, OWNER_IDS).map(({ id }) => id);

test('ranks the highest total rating first', () => {
  const ids = rankIds(buildHome('unrated'), buildHome('one', 5, null), buildHome('both', 3, 4));

  expect(ids).toEqual(['both', 'one', 'unrated']);
});

test('gives a tie to the home that neither buyer rates low', () => {
  expect(rankIds(buildHome('split', 5, 1), buildHome('even', 3, 3))).toEqual(['even', 'split']);
});

test('ranks a rejected home last', () => {
  const ids = rankIds(buildHome('rejected', 5, 5, 'rejected'), buildHome('open', 1, 1));

  expect(ids).toEqual(['open', 'rejected']);
});

test('counts the homes that both rated and both rated highly', () => {
  const homes = [buildHome('a', 4, 5), buildHome('b', 5, 3), buildHome('c', 5)];

  expect(countJointRatings(homes, OWNER_IDS)).toEqual({
    savedCount: 3,
    ratedCount: 2,
    likedCount: 1,
  });
});
