import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListSkeleton, LoadError, Screen, SkeletonBlock, TabHeader } from '../../components/ui';
import { RADII } from '../../constants/theme';
import { selectIsNetworkConnected, selectSyncError } from '../../redux/connectionSlice';
import { syncNow } from '../../redux/records';

const NETWORK_ERROR = { status: null, code: 'network' };

/** Shown until this phone has the buyer's journey and the region rules for the first time. */
export function FirstSyncScreen({ regionsQuery }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const syncError = useSelector(selectSyncError);
  const isNetworkConnected = useSelector(selectIsNetworkConnected);
  const error = isNetworkConnected ? (syncError ?? regionsQuery.error) : NETWORK_ERROR;

  function retryLoad() {
    dispatch(syncNow());
    regionsQuery.refetch();
  }

  return (
    <Screen header={<TabHeader title={t('signIn:brand')} />}>
      {error ? (
        <LoadError title={t('firstSyncFailed')} error={error} onRetry={retryLoad} />
      ) : (
        <>
          <SkeletonBlock height={220} borderRadius={RADII.card} />
          <ListSkeleton />
        </>
      )}
    </Screen>
  );
}
