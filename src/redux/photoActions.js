import { isRetryableError } from '../api/errors';
import { postPhoto } from '../api/photos';
import { localValueSet } from './localValuesSlice';
import {
  getPhotoFileKey,
  PHOTO_QUEUE_KEY,
  selectNextQueuedPhoto,
  selectPhotoQueue,
} from './photoSelectors';
import { editRecord, selectRecord, syncNow } from './records';
import { recordCached } from './serverStateSlice';
import { selectUser } from './sessionSlice';

const selectPhotoFileKey = (state, photoId) => getPhotoFileKey(selectUser(state).id, photoId);

const updateQueue = (transformQueue) => (dispatch, getState) => {
  const value = transformQueue(selectPhotoQueue(getState()));
  dispatch(localValueSet({ key: PHOTO_QUEUE_KEY, value }));
};

const updateQueuedPhoto = (photoId, fields) =>
  updateQueue((queue) =>
    queue.map((photo) => (photo.id === photoId ? { ...photo, ...fields } : photo)),
  );

const deletePhotoRecord = (key) =>
  editRecord({ entity: 'photo', key, fields: { isDeleted: true } });

/** Stores the JPEG at `uri` on this phone, where it shows at once, and queues its upload. */
export const addPhoto =
  ({ propertyId, uri }) =>
  async (dispatch, getState, { services }) => {
    const id = services.createId();
    await services.files.storeFile({ ...selectPhotoFileKey(getState(), id), uri });
    dispatch(updateQueue((queue) => [...queue, { id, propertyId }]));
  };

/** A queued photo is only flagged, because its upload may already have reached the server. */
export const deletePhoto = (photoId) => (dispatch, getState) => {
  const isQueued = selectPhotoQueue(getState()).some(({ id }) => id === photoId);
  dispatch(isQueued ? updateQueuedPhoto(photoId, { isDeleted: true }) : deletePhotoRecord(photoId));
};

export const retryPhotoUpload = (photoId) => updateQueuedPhoto(photoId, { rejectionMessage: null });

const dequeuePhoto =
  (photoId) =>
  async (dispatch, getState, { services }) => {
    dispatch(updateQueue((queue) => queue.filter(({ id }) => id !== photoId)));
    await services.files.deleteStoredFile(selectPhotoFileKey(getState(), photoId));
  };

const uploadPhoto =
  ({ id, propertyId }, signal) =>
  async (dispatch, getState, { apiClient, services: { files } }) => {
    const fileKey = selectPhotoFileKey(getState(), id);
    const uri = await files.getStoredFileUri(fileKey);
    if (!uri) {
      await dispatch(dequeuePhoto(id));
      return;
    }
    const filePart = await files.createFormPart({
      uri,
      name: fileKey.name,
      mimeType: 'image/jpeg',
    });
    try {
      const fields = await postPhoto(apiClient, { id, propertyId, filePart, signal });
      dispatch(recordCached({ entity: 'photo', key: id, fields }));
    } catch (error) {
      const isRejection = !signal.aborted && error.status !== 401 && !isRetryableError(error);
      if (!isRejection || !error.message) throw error;
      dispatch(updateQueuedPhoto(id, { rejectionMessage: error.message }));
    }
  };

/**
 * Takes the next queued photo one step further: uploads it, or dequeues it once the server has it
 * or it is deleted. Rejects when the step should be retried.
 */
export const advancePhotoQueue = (signal) => async (dispatch, getState) => {
  // The server must know the home first. The sync also reveals an upload whose response was lost.
  const { error } = await dispatch(syncNow());
  if (error) throw error;
  const photo = selectNextQueuedPhoto(getState());
  if (!photo || signal.aborted) return;

  const isUploaded = Boolean(selectRecord('photo', photo.id)(getState()));
  if (photo.isDeleted && isUploaded) dispatch(deletePhotoRecord(photo.id));
  await dispatch(
    photo.isDeleted || isUploaded ? dequeuePhoto(photo.id) : uploadPhoto(photo, signal),
  );
};
