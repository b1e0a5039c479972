import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './ThemeContext';
import { Touchable } from './Touchable';

/** A pill. Pass `role="radio"` or `role="checkbox"` when it is a choice rather than an action. */
export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  numberOfLines,
  role,
  style,
  ...props
}) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'foreground';
  return (
    <Touchable
      role={role}
      aria-checked={role ? isSelected : undefined}
      hasHaptic={Boolean(role)}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="control"
        color={color}
        align="center"
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
