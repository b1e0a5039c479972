import { localValueSet, selectLocalValue } from './localValuesSlice';
import { selectUser } from './sessionSlice';

const EMPTY_DRAFT = { text: '', attachment: null };

// A buyer and a professional have one thread, so the other user's id also names an unstarted one.
const getDraftKey = (counterpartId) => `chatDraft:${counterpartId}`;

export const selectAttachmentFileKey = (state, attachment) => ({
  userId: selectUser(state).id,
  name: `attachment-${attachment.id}`,
});

export const selectDraft = (counterpartId) => (state) =>
  selectLocalValue(getDraftKey(counterpartId))(state) ?? EMPTY_DRAFT;

export const updateDraft = (counterpartId, fields) => (dispatch, getState) => {
  const draft = { ...selectDraft(counterpartId)(getState()), ...fields };
  const value = draft.text || draft.attachment ? draft : null;
  dispatch(localValueSet({ key: getDraftKey(counterpartId), value }));
};

/** Leaves the attachment's file on the phone, for the message that now holds it. */
export const clearDraft = (counterpartId) => updateDraft(counterpartId, EMPTY_DRAFT);

export const deleteAttachmentFile =
  (attachment) =>
  async (_dispatch, getState, { services }) => {
    if (!attachment || attachment.isUploaded) return;
    await services.files.deleteStoredFile(selectAttachmentFileKey(getState(), attachment));
  };

export const setDraftAttachment = (counterpartId, attachment) => async (dispatch, getState) => {
  const previousAttachment = selectDraft(counterpartId)(getState()).attachment;
  dispatch(updateDraft(counterpartId, { attachment }));
  await dispatch(deleteAttachmentFile(previousAttachment));
};

export const attachDocument = (counterpartId, { id, name, mimeType, sizeBytes }) =>
  setDraftAttachment(counterpartId, { id, name, mimeType, sizeBytes, isUploaded: true });

/** Copies a picked file out of the cache, so that the draft survives a restart. */
export const attachFile =
  (counterpartId, { uri, name, mimeType, sizeBytes }) =>
  async (dispatch, getState, { services }) => {
    const attachment = { id: services.createId(), name, mimeType, sizeBytes, isUploaded: false };
    await services.files.storeFile({ ...selectAttachmentFileKey(getState(), attachment), uri });
    await dispatch(setDraftAttachment(counterpartId, attachment));
  };
