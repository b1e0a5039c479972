import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, IconButton, ListItem } from '../../src/components/ui';
import { SPACING } from '../../src/constants/theme';
import { subscribeToDisplayed, tapNotification } from './notifications';

export function NotificationBanner() {
  const [displayed, setDisplayed] = useState([]);

  useEffect(() => subscribeToDisplayed((item) => setDisplayed((items) => [...items, item])), []);

  const dismiss = (item) => setDisplayed((items) => items.filter((other) => other !== item));

  function open(item) {
    dismiss(item);
    tapNotification(item);
  }

  return (
    <Column gap="xs" style={styles.stack}>
      {displayed.map((item, index) => (
        <Card key={index} style={styles.banner}>
          <ListItem
            testID="notification"
            icon="notifications-outline"
            title={item.title}
            subtitle={item.body}
            trailing={null}
            onPress={() => open(item)}
            style={styles.content}
          />
          <IconButton
            variant="plain"
            icon="close"
            label="Dismiss notification"
            onPress={() => dismiss(item)}
          />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: SPACING.xs,
  },
  content: { flex: 1 },
});
