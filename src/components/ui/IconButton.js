import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { createThemedStyles } from './ThemeContext';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'foreground',
  plain: 'foregroundMuted',
  tinted: 'accent',
  primary: 'white',
};

/**
 * A round 44 px button. `label` is read by screen readers, so it should include any `count`.
 *
 * @param {{variant?: keyof typeof ICON_COLORS}} props
 */
export function IconButton({
  icon,
  label,
  count = 0,
  variant = 'surface',
  color,
  style,
  ...props
}) {
  const styles = useStyles();
  const iconColor = props.disabled ? 'outline' : (color ?? ICON_COLORS[variant]);
  const isFillDisabled = props.disabled && variant === 'primary';
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], isFillDisabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={iconColor} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  surface: { backgroundColor: colors.surface, ...elevation.card },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.track },
}));
