import { fetchMessagePage } from '../api/threads';
import {
  latestPageLoaded,
  messagesReceived,
  newerPageLoaded,
  olderPageLoaded,
  selectConversation,
} from './conversationsSlice';
import { dequeueMessages } from './messageQueue';

export const receiveMessage = (message) => (dispatch) => {
  dispatch(messagesReceived({ threadId: message.threadId, data: [message] }));
  dispatch(dequeueMessages([message]));
};

/** A page also acknowledges any queued message in it, whose own acknowledgement was lost. */
const loadPage =
  (threadId, params, createAction) =>
  async (dispatch, _getState, { apiClient }) => {
    const page = await fetchMessagePage(apiClient, threadId, params);
    dispatch(createAction({ threadId, data: { ...page, ...params } }));
    dispatch(dequeueMessages(page.items));
    return page;
  };

const loadMessagesAfter = (threadId, after) => async (dispatch) => {
  const { items, hasMore } = await dispatch(loadPage(threadId, { after }, newerPageLoaded));
  if (hasMore) await dispatch(loadMessagesAfter(threadId, items.at(-1).sequence));
};

export const loadLatestMessages = (threadId) => loadPage(threadId, {}, latestPageLoaded);

export const loadOlderMessages = (threadId) => (dispatch, getState) => {
  const [oldestMessage] = selectConversation(threadId)(getState()).messages;
  return dispatch(loadPage(threadId, { before: oldestMessage.sequence }, olderPageLoaded));
};

export const loadMissedMessages = (threadId) => (dispatch, getState) => {
  const { syncedSequence } = selectConversation(threadId)(getState());
  return dispatch(
    syncedSequence === null
      ? loadLatestMessages(threadId)
      : loadMessagesAfter(threadId, syncedSequence),
  );
};

/** Reads the loaded attachments again, since a document can be renamed, moved or deleted. */
export const reloadAttachments = (threadId) => async (dispatch, getState) => {
  const { messages, syncedSequence } = selectConversation(threadId)(getState());
  const oldestMessage = messages.find(({ document }) => document);
  if (!oldestMessage || syncedSequence === null) return;
  await dispatch(loadMessagesAfter(threadId, Math.min(oldestMessage.sequence - 1, syncedSequence)));
};
