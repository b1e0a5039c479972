import { useDispatch } from 'react-redux';

import { useSetDeletionRequestedMutation } from '../api/account';
import { userUpdated } from '../redux/sessionSlice';

/** Both actions resolve to `{error}`, which is undefined on success. */
export function useAccountDeletion() {
  const dispatch = useDispatch();
  const [setDeletionRequested, { error, isLoading }] = useSetDeletionRequestedMutation();

  async function updateDeletion(isRequested) {
    const result = await setDeletionRequested(isRequested);
    if (result.data) dispatch(userUpdated(result.data));
    return result;
  }

  return {
    requestDeletion: () => updateDeletion(true),
    cancelDeletion: () => updateDeletion(false),
    error,
    isLoading,
  };
}
