import { editRecord } from './records';
import { recordCached } from './serverStateSlice';
import { selectUser } from './sessionSlice';

/** Sets the buyers' own fields of a saved home, or their corrections to its facts. */
export const editHome = (propertyId, fields) => (dispatch) => {
  if (Object.keys(fields).length === 0) return;
  dispatch(editRecord({ entity: 'savedHome', key: propertyId, fields }));
};

/** Writes no status, so that saving a home again never resets what a partner has set. */
const markSaved = (propertyId, fields) =>
  editHome(propertyId, { ...fields, isDeleted: false, savedAt: new Date().toISOString() });

/** Saves an item of the feed. Caching it makes it show under Saved before the next sync. */
export const saveListing =
  ({ id, ...fields }) =>
  (dispatch) => {
    dispatch(recordCached({ entity: 'property', key: id, fields }));
    dispatch(markSaved(id));
  };

/**
 * Adds a home by hand. A property is written once, so its optional facts go on the saved home,
 * where they can be cleared again.
 */
export const addManualHome =
  ({ address, price, region, ...optionalFields }) =>
  (dispatch, _getState, { services }) => {
    const propertyId = services.createId();
    const fields = { address, price, region, source: 'manual' };
    dispatch(editRecord({ entity: 'property', key: propertyId, fields }));
    dispatch(markSaved(propertyId, optionalFields));
  };

/** Notes, ratings and photos are kept, so `restoreHome` brings everything back. */
export const removeHome = (propertyId) => editHome(propertyId, { isDeleted: true });

export const restoreHome = (propertyId) => editHome(propertyId, { isDeleted: false });

/** `value` is 1 to 5, or null to clear the user's rating. */
export const rateHome = (propertyId, value) => (dispatch, getState) => {
  const userId = selectUser(getState()).id;
  const fields = { propertyId, userId, value };
  dispatch(editRecord({ entity: 'rating', key: `${propertyId}:${userId}`, fields }));
};
