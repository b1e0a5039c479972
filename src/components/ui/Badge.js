import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useToneStyle } from './useToneStyle';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { backgroundStyle, color } = useToneStyle(tone);
  return (
    <Row gap="xs" style={[styles.badge, backgroundStyle, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
  label: { flexShrink: 1 },
});
