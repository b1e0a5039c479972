import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useServices } from '../services/ServicesContext';
import { Notice } from './ui';

/** Renders only while the phone blocks notifications. `message` says what the user would miss. */
export function NotificationPermissionNotice({ message }) {
  const { t } = useTranslation('notifications');
  const { links } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  if (!status || status === 'granted') return null;
  const action =
    status === 'denied'
      ? { title: t('common:actions.openSettings'), onPress: links.openSettings }
      : { title: t('permission.allow'), onPress: requestPermission };
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={message}
      actions={[action]}
    />
  );
}
