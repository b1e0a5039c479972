import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { useToneStyle } from './useToneStyle';

const DEFAULT_ICONS = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

/** A tinted banner. `children` go below the message, for actions. */
export function Notice({ title, message, tone = 'accent', icon, children, style }) {
  const { backgroundStyle, color } = useToneStyle(tone);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, backgroundStyle, style]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={color} />
      <Column fill gap="none">
        {Boolean(title) && (
          <Text weight="semibold" color={color}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="small" color={color}>
            {message}
          </Text>
        )}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.button },
});
