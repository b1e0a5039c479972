import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { usersApi } from '../api/users';

const { getCurrentUser, updateProfile } = usersApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, user: null, hasExpired: false },
  reducers: {
    /** The payload also holds the user's stored state, which each slice takes its part of. */
    sessionStarted: (_state, { payload }) => ({
      isRestored: true,
      user: payload.user,
      hasExpired: false,
    }),
    sessionEnded: (_state, { payload }) => ({
      isRestored: true,
      user: null,
      hasExpired: payload.hasExpired,
    }),
    userUpdated(state, { payload: user }) {
      if (state.user?.id === user.id) state.user = user;
    },
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(getCurrentUser.matchFulfilled, updateProfile.matchFulfilled),
      (state, action) => sessionSlice.caseReducers.userUpdated(state, action),
    );
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectHasSessionExpired: (state) => state.hasExpired,
    selectUser: (state) => state.user,
    selectHasJourney: ({ user }) => Boolean(user?.isOnboarded) && user.role === 'buyer',
  },
});

export const { sessionStarted, sessionEnded, userUpdated } = sessionSlice.actions;
export const { selectIsSessionRestored, selectHasSessionExpired, selectUser, selectHasJourney } =
  sessionSlice.selectors;
