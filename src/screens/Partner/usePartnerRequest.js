import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { syncNow } from '../../redux/records';

/**
 * Runs a partner mutation between two syncs. The first sends the outbox, so that a link merges, and
 * an unlink copies, this phone's latest edits. The second fetches the resulting journey, even after
 * an error: the request may have succeeded although its response was lost.
 */
export function usePartnerRequest(useMutation) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [triggerMutation] = useMutation();
  const [isLoading, setIsLoading] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runBetweenSyncs(argument) {
    const firstSync = await dispatch(syncNow());
    if (firstSync.error) return firstSync;
    const result = await triggerMutation(argument);
    const secondSync = await dispatch(syncNow());
    return { data: result.data, error: result.error ?? secondSync.error };
  }

  /** Resolves to the response body, if there is one. */
  async function sendRequest(argument) {
    setIsLoading(true);
    setErrorMessage(null);
    const { data, error } = await runBetweenSyncs(argument);
    setErrorMessage(error ? getErrorMessage(error, t) : null);
    setIsLoading(false);
    return data;
  }

  return { sendRequest, isLoading, errorMessage, setErrorMessage };
}
