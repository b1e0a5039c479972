import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useGetOwnProfileQuery } from '../api/professionals';
import { selectUser } from '../redux/sessionSlice';

/** The profile shows the account's name, and is unlisted while its deletion is pending. */
function useRefetchOnAccountChange(refetch) {
  const { displayName, deletionRequestedAt } = useSelector(selectUser);
  const accountKey = `${displayName}:${deletionRequestedAt}`;
  const fetchedAccountKey = useRef(accountKey);
  useEffect(() => {
    if (fetchedAccountKey.current !== accountKey) refetch();
    fetchedAccountKey.current = accountKey;
  }, [accountKey, refetch]);
}

/** Keeps the professional's own profile current, and leads one who has none to the editor. */
export function ProfessionalEffects() {
  const navigation = useNavigation();
  const { data, refetch } = useGetOwnProfileQuery(undefined, { refetchOnFocus: true });
  const needsProfile = data?.profile === null;
  useRefetchOnAccountChange(refetch);

  useEffect(() => {
    const isOnFirstScreen = navigation.getCurrentRoute().name === 'Inbox';
    if (needsProfile && isOnFirstScreen) navigation.navigate('ProfileEditor');
  }, [needsProfile, navigation]);

  return null;
}
