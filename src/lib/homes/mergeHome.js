import { EDITABLE_FIELDS, STATUSES } from './fields';

/**
 * Returns the home that screens show: `property` with the buyers' entries from `savedHome` on top.
 * Every editable field is present, and null when unknown. `savedHome` is omitted for a listing that
 * is not saved.
 */
export function mergeHome({ id, property, savedHome, ratings = {}, photos = [] }) {
  const fields = EDITABLE_FIELDS.map((field) => [
    field,
    savedHome?.[field] ?? property[field] ?? null,
  ]);
  return {
    ...Object.fromEntries(fields),
    id,
    isSaved: Boolean(savedHome),
    isFromFeed: property.source === 'feed',
    status: savedHome?.status ?? STATUSES[0],
    savedAt: savedHome?.savedAt ?? null,
    photoUrls: property.photoUrls ?? [],
    photos,
    ratings,
  };
}
