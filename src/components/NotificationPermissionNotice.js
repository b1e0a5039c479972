import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useServices } from '../services/ServicesContext';
import { Button, Notice, Row } from './ui';

/** Renders only while the phone blocks notifications. `message` says what the user would miss. */
export function NotificationPermissionNotice({ message }) {
  const { t } = useTranslation('notifications');
  const { links } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  if (!status || status === 'granted') return null;
  const isDenied = status === 'denied';
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('permission.title')}
      message={message}
    >
      <Row style={styles.actions}>
        <Button
          isCompact
          variant="tinted"
          title={t(isDenied ? 'common:actions.openSettings' : 'permission.allow')}
          onPress={isDenied ? links.openSettings : requestPermission}
          style={styles.button}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: SPACING.sm },
  button: { flexShrink: 1 },
});
