import { revokeSession } from '../api/auth';
import { baseApi } from '../api/baseApi';
import { themePreferenceChanged } from './deviceSlice';
import { selectUser, sessionEnded, sessionStarted } from './sessionSlice';

const startSession =
  ({ token, user }) =>
  async (dispatch, _getState, { apiClient, persistence }) => {
    const storedState = await persistence.loadUserState(user.id);
    apiClient.setToken(token);
    dispatch(sessionStarted({ user, ...storedState }));
  };

const endSession =
  ({ hasExpired }) =>
  async (dispatch, _getState, { apiClient, persistence, services }) => {
    apiClient.setToken(null);
    dispatch(sessionEnded({ hasExpired }));
    dispatch(baseApi.util.resetApiState());
    // A step that fails must not prevent another, here or in `signOut`.
    await Promise.allSettled([
      persistence.flush(),
      services.tokenStore.deleteToken(),
      services.notifications.cancelAll(),
      services.files.clearCache(),
    ]);
  };

/** Opens the stored session, if there is one, without using the network. */
export const restoreSession =
  () =>
  async (dispatch, _getState, { persistence, services }) => {
    const [{ user, themePreference }, token] = await Promise.all([
      persistence.loadDeviceState(),
      services.tokenStore.getToken(),
    ]);
    if (themePreference) dispatch(themePreferenceChanged(themePreference));
    // The iOS keychain outlives an uninstall, so a token can exist without its user.
    if (token && !user) await services.tokenStore.deleteToken();
    await dispatch(
      user && token ? startSession({ token, user }) : sessionEnded({ hasExpired: false }),
    );
  };

export const signIn =
  ({ token, user }) =>
  async (dispatch, _getState, { services }) => {
    await services.tokenStore.setToken(token);
    await dispatch(startSession({ token, user }));
  };

/** Ends a session that the server refused. The user's outbox stays for their next sign-in. */
export const expireSession = () => endSession({ hasExpired: true });

/** Ends the session by choice, and deletes everything that the user stored on this phone. */
export const signOut =
  () =>
  async (dispatch, getState, { apiClient, persistence, services }) => {
    const userId = selectUser(getState()).id;
    // Signing out works offline too: an unrevoked token is deleted here, and then expires.
    const revocation = revokeSession(apiClient).catch(() => {});
    await dispatch(endSession({ hasExpired: false }));
    await Promise.allSettled([
      persistence.deleteUserState(userId),
      services.files.deleteStoredFiles(userId),
      revocation,
    ]);
  };
