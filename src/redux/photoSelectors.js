import { createSelector } from '@reduxjs/toolkit';

import { getPhotoUrl } from '../api/photos';
import { selectLocalValue } from './localValuesSlice';
import { selectRecords } from './records';

export const PHOTO_QUEUE_KEY = 'photoQueue';

const EMPTY_QUEUE = [];

/**
 * The photos whose file is stored on this phone, oldest first.
 *
 * @returns {{id: string, propertyId: string, isDeleted?: boolean, rejectionMessage?: string}[]}
 */
export const selectPhotoQueue = (state) => selectLocalValue(PHOTO_QUEUE_KEY)(state) ?? EMPTY_QUEUE;

/** A rejected photo waits for the user, and does not block later ones. */
export const selectNextQueuedPhoto = (state) =>
  selectPhotoQueue(state).find((photo) => photo.isDeleted || !photo.rejectionMessage);

export const selectHasUnsentPhotos = (state) =>
  selectPhotoQueue(state).some((photo) => !photo.isDeleted);

/** Returns the argument of the `files` service for a queued photo's file. */
export const getPhotoFileKey = (userId, photoId) => ({ userId, name: `${photoId}.jpg` });

function listUploadedPhotos(records, queue) {
  const queuedIds = new Set(queue.map(({ id }) => id));
  return Object.entries(records)
    .filter(([id]) => !queuedIds.has(id))
    .map(([id, fields]) => ({ ...fields, id, url: getPhotoUrl(id) }))
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

/** Maps a property id to its buyers' photos, as `Picture`s. */
export const selectPhotosByPropertyId = createSelector(
  [selectRecords('photo'), selectPhotoQueue],
  (records, queue) => {
    const photosByPropertyId = {};
    for (const photo of [...listUploadedPhotos(records, queue), ...queue]) {
      if (photo.isDeleted) continue;
      (photosByPropertyId[photo.propertyId] ??= []).push({ ...photo, isOwnPhoto: true });
    }
    return photosByPropertyId;
  },
);
