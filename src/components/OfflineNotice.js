import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOffline } from '../redux/connectionSlice';
import { Notice } from './ui';

/** Renders only while offline. `message` says what still works on this screen. */
export function OfflineNotice({ message }) {
  const { t } = useTranslation();
  if (!useSelector(selectIsOffline)) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={message ?? t('offline.message')}
    />
  );
}
