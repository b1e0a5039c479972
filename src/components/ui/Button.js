import { ActivityIndicator } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './ThemeContext';
import { Touchable } from './Touchable';

const SPINNER_DELAY_MS = 1000;

const FOREGROUND_COLORS = {
  primary: 'white',
  tinted: 'accent',
  text: 'accent',
  danger: 'danger',
  dangerText: 'danger',
  hero: 'heroButtonForeground',
};

/**
 * While `isLoading` the button ignores presses, and shows a spinner after one second.
 *
 * @param {{variant?: keyof typeof FOREGROUND_COLORS}} props
 */
export function Button({
  title,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSpinnerVisible = useDelayedFlag(isLoading, SPINNER_DELAY_MS);
  const color = disabled ? 'foregroundMuted' : FOREGROUND_COLORS[variant];
  const hasFill = variant in styles;
  return (
    <Touchable
      aria-label={title}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && hasFill && styles.disabled,
        isLoading && styles.loading,
        style,
      ]}
      {...props}
    >
      {isSpinnerVisible && <ActivityIndicator testID="spinner" aria-hidden color={colors[color]} />}
      {icon && !isSpinnerVisible && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} align="center" style={styles.title}>
        {title}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.field },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.accentTint, borderWidth: 1, borderColor: colors.accentBorder },
  danger: { backgroundColor: colors.dangerTint },
  hero: { backgroundColor: colors.heroButton },
  disabled: { backgroundColor: colors.track, borderColor: colors.track },
  loading: { opacity: 0.85 },
}));
