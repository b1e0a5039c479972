import { useDispatch, useSelector } from 'react-redux';

import { useUpdateProfileMutation } from '../../api/users';
import { buildProfile } from '../../lib/profile';
import { syncNow } from '../../redux/records';
import { selectUser } from '../../redux/sessionSlice';

/** `saveProfile(changes)` resolves to `{error}`, which is undefined on success. */
export function useProfileEditor() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();

  async function saveProfile(changes) {
    const { error } = await updateProfile(buildProfile({ ...user, ...changes }));
    // The server copies a buyer's profile to the journey, which chooses the starter tasks.
    if (!error) dispatch(syncNow());
    return { error };
  }

  return { saveProfile, isSaving: isLoading };
}
