import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** An inline error, announced to screen readers. Renders nothing without a `message`. */
export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="xs" role="alert" style={styles.row}>
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="small" color="danger" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  message: { flex: 1 },
});
