import { useTranslation } from 'react-i18next';

import { Button, Notice, Row } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

/** Explains why reminders will not alert. `permission` comes from `useReminderPermission`. */
export function PermissionNotice({ permission: { status, requestPermission } }) {
  const { t } = useTranslation('journey');
  const { links } = useServices();
  if (!status || status === 'granted') return null;
  const isDenied = status === 'denied';
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('reminder.permission.title')}
      message={t('reminder.permission.message')}
    >
      <Row>
        <Button
          isCompact
          variant="text"
          title={t(isDenied ? 'common:actions.openSettings' : 'reminder.permission.allow')}
          onPress={isDenied ? links.openSettings : requestPermission}
        />
      </Row>
    </Notice>
  );
}
