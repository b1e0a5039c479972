import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Column } from './Layout';
import { Text } from './Text';

/** The question or heading that opens a single-purpose screen. */
export function PageTitle({ title, intro }) {
  return (
    <Column gap="sm" style={styles.container}>
      <Text role="heading" variant="title1">
        {title}
      </Text>
      <Text color="foregroundMuted">{intro}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
