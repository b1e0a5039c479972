import { postDocument } from '../api/documents';
import { isRetryableError } from '../api/errors';
import { sendMessageFrame } from '../api/threads';
import { clearTransientFailures, recordFailure, updateMessage } from '../lib/chats';
import { deleteAttachmentFile, selectAttachmentFileKey } from './chatDrafts';
import { uploadProgressed } from './conversationsSlice';
import { localValueSet, selectLocalValue } from './localValuesSlice';

const QUEUE_KEY = 'messageQueue';
const EMPTY_QUEUE = [];

/** The user's `QueuedMessage`s, oldest first. */
export const selectMessageQueue = (state) => selectLocalValue(QUEUE_KEY)(state) ?? EMPTY_QUEUE;

const updateQueue = (transformQueue) => (dispatch, getState) => {
  const queue = transformQueue(selectMessageQueue(getState()));
  dispatch(localValueSet({ key: QUEUE_KEY, value: queue.length > 0 ? queue : null }));
};

export const resumeMessageQueue = () => updateQueue(clearTransientFailures);

export const queueMessage =
  ({ threadId, text, attachment }) =>
  (dispatch, _getState, { services }) => {
    const message = {
      id: services.createId(),
      threadId,
      text: text.trim(),
      attachment,
      createdAt: new Date().toISOString(),
      failure: null,
    };
    dispatch(updateQueue((queue) => [...clearTransientFailures(queue), message]));
  };

export const retryMessage = (messageId) =>
  updateQueue((queue) =>
    updateMessage(clearTransientFailures(queue), messageId, { failure: null }),
  );

export const dequeueMessages = (messages) =>
  updateQueue((queue) => queue.filter((queued) => !messages.some(({ id }) => id === queued.id)));

export const discardMessage = (message) => async (dispatch) => {
  dispatch(dequeueMessages([message]));
  await dispatch(deleteAttachmentFile(message.attachment));
};

const uploadAttachment =
  ({ id: messageId, threadId, attachment }, signal) =>
  async (dispatch, getState, { apiClient, persistence, services: { files } }) => {
    const uri = await files.getStoredFileUri(selectAttachmentFileKey(getState(), attachment));
    const document = await postDocument(apiClient, {
      fields: { id: attachment.id, name: attachment.name, threadId },
      filePart: await files.createFormPart({ ...attachment, uri }),
      signal,
      onProgress: (progress) => dispatch(uploadProgressed({ messageId, progress })),
    });
    const fields = { attachment: { ...document, isUploaded: true } };
    dispatch(updateQueue((queue) => updateMessage(queue, messageId, fields)));
    await persistence.flush();
    await dispatch(deleteAttachmentFile(attachment));
  };

/** Uploads and sends a queued message. Its ids make every step safe to repeat. */
export const deliverMessage =
  (message, signal) =>
  async (dispatch, _getState, { persistence, socket }) => {
    const { id, threadId, text, attachment } = message;
    try {
      await persistence.flush();
      if (attachment && !attachment.isUploaded) await dispatch(uploadAttachment(message, signal));
      if (signal.aborted) return;
      await sendMessageFrame(socket, { id, threadId, text, documentId: attachment?.id }, signal);
    } catch (error) {
      if (signal.aborted) return;
      const { status, code, message: errorMessage } = error;
      const failure = {
        error: { status, code, message: errorMessage },
        isTransient: isRetryableError(error),
      };
      dispatch(updateQueue((queue) => recordFailure(queue, message, failure)));
    }
  };
