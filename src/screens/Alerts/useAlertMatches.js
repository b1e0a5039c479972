import { useDispatch } from 'react-redux';

import { alertsApi, useListAlertMatchesQuery } from '../../api/alerts';
import { useSocketEvent } from '../../hooks/useSocketEvent';

/** The query of alert matches, fetched again when the server reports new ones. */
export function useAlertMatches() {
  const dispatch = useDispatch();
  const invalidateMatches = () => dispatch(alertsApi.util.invalidateTags(['AlertMatches']));
  useSocketEvent('alerts.matched', invalidateMatches);
  useSocketEvent('socket.opened', invalidateMatches);
  return useListAlertMatchesQuery();
}
