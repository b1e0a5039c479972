import { createSelector } from '@reduxjs/toolkit';

import { selectSavedHomesById } from './homeSelectors';
import { selectPartner } from './records';

// Only the partner writes their ratings, so the outbox never holds one.
const selectServerRatings = (state) => state.serverState.recordsByEntity.rating;

/** `{home, value}` of the saved home that the partner rated last, or null. */
export const selectLatestPartnerRating = createSelector(
  [selectServerRatings, selectPartner, selectSavedHomesById],
  (ratings, partner, homesById) => {
    const [latest] = Object.values(ratings ?? {})
      .filter(
        ({ fields }) =>
          fields.value && fields.userId === partner?.id && homesById.has(fields.propertyId),
      )
      .sort((left, right) => right.editedAtMs - left.editedAtMs);
    return latest
      ? { home: homesById.get(latest.fields.propertyId), value: latest.fields.value }
      : null;
  },
);
