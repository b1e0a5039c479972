import { createSelector } from '@reduxjs/toolkit';

import { mergeHome } from '../lib/homes';
import { rankHomes } from '../lib/quiz';
import { selectPhotosByPropertyId } from './photoSelectors';
import { selectPartner, selectRecord, selectRecords } from './records';
import { selectUser } from './sessionSlice';

const getSavedTimeMs = (home) => Date.parse(home.savedAt) || 0;

const selectRatingsByPropertyId = createSelector([selectRecords('rating')], (records) => {
  const ratingsByPropertyId = {};
  for (const { propertyId, userId, value } of Object.values(records)) {
    (ratingsByPropertyId[propertyId] ??= {})[userId] = value ?? null;
  }
  return ratingsByPropertyId;
});

/** The journey's saved homes, as `mergeHome` returns them, newest first. */
export const selectSavedHomes = createSelector(
  [
    selectRecords('savedHome'),
    selectRecords('property'),
    selectRatingsByPropertyId,
    selectPhotosByPropertyId,
  ],
  (savedHomes, properties, ratings, photos) =>
    Object.entries(savedHomes)
      .filter(([id, savedHome]) => !savedHome.isDeleted && properties[id])
      .map(([id, savedHome]) =>
        mergeHome({
          id,
          property: properties[id],
          savedHome,
          ratings: ratings[id],
          photos: photos[id],
        }),
      )
      .sort((first, second) => getSavedTimeMs(second) - getSavedTimeMs(first)),
);

export const selectSavedHomesById = createSelector(
  [selectSavedHomes],
  (homes) => new Map(homes.map((home) => [home.id, home])),
);

/** Returns the selector of one saved home, which is undefined when it is not saved. */
export const selectSavedHome = (propertyId) => (state) =>
  selectSavedHomesById(state).get(propertyId);

export const selectPriorityIds = (state) =>
  selectRecord('preferences', 'current')(state)?.quizPriorities ?? null;

/** Saved homes in display order: best match for the quiz priorities first, rejected homes last. */
export const selectShortlist = createSelector(
  [selectSavedHomes, selectPriorityIds],
  (homes, priorityIds) =>
    rankHomes(homes, priorityIds).sort(
      (first, second) => (first.status === 'rejected') - (second.status === 'rejected'),
    ),
);

/** The user, then the partner if there is one. `tone` is the colour of their avatar. */
export const selectRaters = createSelector([selectUser, selectPartner], (user, partner) =>
  [user, partner].filter(Boolean).map(({ id, displayName }) => ({
    id,
    displayName,
    isCurrentUser: id === user.id,
    tone: id === user.id ? 'accent' : 'warning',
  })),
);
