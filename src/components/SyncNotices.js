import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOffline, selectSyncError } from '../redux/connectionSlice';
import { selectStorageFault, storageFaultChanged } from '../redux/deviceSlice';
import { syncNow } from '../redux/records';
import { OfflineNotice } from './OfflineNotice';
import { RejectedEditsNotice } from './RejectedEditsNotice';
import { Notice } from './ui';

function SyncErrorNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const hasFailed = useSelector(
    (state) => Boolean(selectSyncError(state)) && !selectIsOffline(state),
  );
  if (!hasFailed) return null;
  return (
    <Notice
      tone="warning"
      icon="sync-outline"
      title={t('sync.failedTitle')}
      message={t('sync.failedMessage')}
      actions={[{ title: t('actions.tryAgain'), onPress: () => dispatch(syncNow()) }]}
    />
  );
}

function StorageFaultNotice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const fault = useSelector(selectStorageFault);
  if (!fault) return null;
  return (
    <Notice
      tone="danger"
      title={t(`storage.${fault}.title`)}
      message={t(`storage.${fault}.message`)}
      actions={[{ title: t('actions.close'), onPress: () => dispatch(storageFaultChanged(null)) }]}
    />
  );
}

/** Everything that keeps synced records from the server. `filter` narrows the rejected edits. */
export function SyncNotices({ filter }) {
  return (
    <>
      <OfflineNotice />
      <SyncErrorNotice />
      <StorageFaultNotice />
      <RejectedEditsNotice filter={filter} />
    </>
  );
}
