import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './ThemeContext';

/**
 * The platform's picker: a wheel on iOS and a dropdown on Android.
 *
 * @param {{options: {value: unknown, label: string}[]}} props
 */
export function PickerField({ label, options, value, onChange }) {
  const styles = useStyles();
  const { colors } = useTheme();
  // Picker values are indexes, because the native pickers turn values into strings.
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" weight="medium" color="foregroundMuted">
        {label}
      </Text>
      <View style={styles.box}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          dropdownIconColor={colors.foregroundMuted}
          selectedValue={String(selectedIndex)}
          onValueChange={(_, index) => onChange(options[index].value)}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option, index) => (
            <Picker.Item key={option.label} label={option.label} value={String(index)} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    overflow: 'hidden',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surfaceMuted,
  },
  picker: {
    minHeight: 48,
    borderWidth: 0,
    fontSize: 16,
    color: colors.foreground,
    backgroundColor: colors.surfaceMuted,
  },
  wheel: { height: 120, fontSize: 17, color: colors.foreground },
}));
