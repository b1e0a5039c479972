import { createSlice } from '@reduxjs/toolkit';

import {
  addMessages,
  addNewerPage,
  addOlderPage,
  EMPTY_CONVERSATION,
  startFromLatestPage,
} from '../lib/chats';
import { sessionEnded } from './sessionSlice';

const initialState = { byThreadId: {}, uploadProgressByMessageId: {} };

const createReducer =
  (updateConversation) =>
  ({ byThreadId }, { payload: { threadId, data } }) => {
    byThreadId[threadId] = updateConversation(byThreadId[threadId] ?? EMPTY_CONVERSATION, data);
  };

/** The messages loaded since the app started. They are not stored on the phone. */
export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    messagesReceived: createReducer(addMessages),
    latestPageLoaded: createReducer(startFromLatestPage),
    newerPageLoaded: createReducer(addNewerPage),
    olderPageLoaded: createReducer(addOlderPage),
    uploadProgressed(state, { payload: { messageId, progress } }) {
      state.uploadProgressByMessageId[messageId] = progress;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const {
  messagesReceived,
  latestPageLoaded,
  newerPageLoaded,
  olderPageLoaded,
  uploadProgressed,
} = conversationsSlice.actions;

export const selectConversation = (threadId) => (state) =>
  state.conversations.byThreadId[threadId] ?? EMPTY_CONVERSATION;

export const selectUploadProgress = (messageId) => (state) =>
  state.conversations.uploadProgressByMessageId[messageId] ?? 0;
