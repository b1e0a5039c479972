import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button } from './Button';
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

function NoticeActions({ actions, variant }) {
  return (
    <Row wrap gap="none" style={styles.actions}>
      {actions.map((action) => (
        <Button key={action.title} isCompact variant={variant} style={styles.action} {...action} />
      ))}
    </Row>
  );
}

/**
 * A tinted banner. `children` go below the message, and `actions` are the `Button` props of the
 * text buttons below them. The danger tone is announced, because iOS ignores the alert role.
 */
export function Notice({ title, message, tone = 'accent', icon, actions = [], children, style }) {
  const { backgroundStyle, color } = useToneStyle(tone);
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && [title, message].filter(Boolean).join(' '));

  return (
    <Row role={isAlert ? 'alert' : undefined} style={[styles.notice, backgroundStyle, style]}>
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
        {actions.length > 0 && (
          <NoticeActions actions={actions} variant={isAlert ? 'dangerText' : 'text'} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADII.button },
  // The margins align the buttons' text, not their touch areas, with the message.
  actions: { marginLeft: -SPACING.sm, marginBottom: -SPACING.sm },
  action: { maxWidth: '100%', paddingHorizontal: SPACING.sm },
});
