import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { mergeHome } from '../lib/homes';
import { rankHomes } from '../lib/quiz';
import { selectPhotosByPropertyId } from './photoSelectors';
import { selectPartner, selectRecord, selectRecords } from './records';
import { selectUser } from './sessionSlice';

const entryCache = new WeakMap();

const isSaved = (savedHome, property) => Boolean(savedHome && property) && !savedHome.isDeleted;

/** Returns `{home, savedAtMs}`. It is cached, so that an edit merges and renders only its home. */
function getHomeEntry(sources) {
  const { savedHome, property, ratings, photos } = sources;
  const cached = entryCache.get(savedHome);
  const isCurrent =
    cached?.property === property &&
    cached.photos === photos &&
    shallowEqual(cached.ratings, ratings);
  if (isCurrent) return cached;
  const entry = {
    ...sources,
    home: mergeHome(sources),
    savedAtMs: Date.parse(savedHome.savedAt) || 0,
  };
  entryCache.set(savedHome, entry);
  return entry;
}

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
      .filter(([id, savedHome]) => isSaved(savedHome, properties[id]))
      .map(([id, savedHome]) =>
        getHomeEntry({
          id,
          property: properties[id],
          savedHome,
          ratings: ratings[id],
          photos: photos[id],
        }),
      )
      .sort((first, second) => second.savedAtMs - first.savedAtMs)
      .map(({ home }) => home),
);

export const selectSavedHomesById = createSelector(
  [selectSavedHomes],
  (homes) => new Map(homes.map((home) => [home.id, home])),
);

/** Returns the selector of one saved home, which is undefined when it is not saved. */
export const selectSavedHome = (id) => (state) => {
  const savedHome = selectRecord('savedHome', id)(state);
  const property = selectRecord('property', id)(state);
  if (!isSaved(savedHome, property)) return undefined;
  const ratings = selectRatingsByPropertyId(state)[id];
  const photos = selectPhotosByPropertyId(state)[id];
  return getHomeEntry({ id, property, savedHome, ratings, photos }).home;
};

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
