const LINK_CODE_LENGTH = 6;
const MIN_LIKED_RATING = 4;

/** Returns the code in `text`, typed in any case and with spaces or hyphens, or null. */
export function parseLinkCode(text) {
  const code = text.replace(/[\s-]/g, '').toUpperCase();
  return code.length === LINK_CODE_LENGTH ? code : null;
}

const listRatings = (home, ownerIds) => ownerIds.map((id) => home.ratings[id] ?? 0);

/** Orders by the sum of the ratings. A tie goes to the home that neither rates low. */
export function rankByJointRating(homes, ownerIds) {
  const entries = homes.map((home) => {
    const [first, second] = listRatings(home, ownerIds);
    return {
      home,
      isRejected: home.status === 'rejected',
      total: first + second,
      lowest: Math.min(first, second),
    };
  });
  return entries
    .sort(
      (left, right) =>
        left.isRejected - right.isRejected ||
        right.total - left.total ||
        right.lowest - left.lowest,
    )
    .map(({ home }) => home);
}

export function countJointRatings(homes, ownerIds) {
  const lowestRatings = homes.map((home) => Math.min(...listRatings(home, ownerIds)));
  return {
    savedCount: homes.length,
    ratedCount: lowestRatings.filter((rating) => rating > 0).length,
    likedCount: lowestRatings.filter((rating) => rating >= MIN_LIKED_RATING).length,
  };
}
