import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './ThemeContext';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** The gradient card. Text on it uses the `white` and `heroForegroundMuted` colours. */
export function HeroCard({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[useStyles().hero, style]}
      {...props}
    />
  );
}

export function HeroBadge({ label, icon, iconColor = 'heroFees' }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.badge}>
      {icon && <Icon name={icon} size={16} color={iconColor} />}
      <Text variant="small" weight="semibold" color="white" style={styles.badgeLabel}>
        {label}
      </Text>
    </Row>
  );
}

export function HeroDivider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  hero: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: colors.heroStart,
    ...elevation.hero,
  },
  badge: {
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.heroTrack,
  },
  badgeLabel: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.heroTrack },
}));
