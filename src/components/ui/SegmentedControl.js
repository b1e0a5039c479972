import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { Text } from './Text';
import { createThemedStyles } from './ThemeContext';
import { Touchable } from './Touchable';

/** @param {{options: {value: string, label: string}[]}} props */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                variant="control"
                weight="semibold"
                color={isSelected ? 'accent' : 'foregroundMuted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    ...elevation.card,
  },
  // Segments share the spare width, and wrap to a second line under large text.
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, minHeight: 48, paddingVertical: SPACING.xs },
  pill: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selectedPill: { borderColor: colors.accentBorder, backgroundColor: colors.accentTint },
}));
