import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { Notice } from '../../components/ui';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';

/** Renders only while reminders cannot alert: switched off in the app, or blocked by the phone. */
export function ReminderNotice({ onOpenSettings }) {
  const { t } = useTranslation('journey');
  if (useNotificationSettings().reminder) {
    return <NotificationPermissionNotice message={t('reminder.permissionMessage')} />;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('reminder.muted.title')}
      message={t('reminder.muted.message')}
      actions={[{ title: t('reminder.muted.action'), onPress: onOpenSettings }]}
    />
  );
}
