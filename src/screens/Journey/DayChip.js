import { createThemedStyles, Icon, Text, Touchable } from '../../components/ui';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';

const MAX_FONT_SCALE = 1.2;

/** A two-line chip: `caption` above `dayNumber`, or above a calendar icon when that is absent. */
export function DayChip({ label, caption, dayNumber, isSelected, onPress }) {
  const styles = useStyles();
  const isHighlighted = isSelected || !dayNumber;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hasHaptic
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="caption"
        weight="medium"
        color={isHighlighted ? 'accent' : 'foregroundMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {caption}
      </Text>
      {dayNumber ? (
        <Text
          variant="headline"
          color={isSelected ? 'accent' : 'foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayNumber}
        </Text>
      ) : (
        <Icon name="calendar-outline" color="accent" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.track,
  },
  selected: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
}));
