import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { Icon } from './Icon';
import { createThemedStyles } from './ThemeContext';
import { Touchable } from './Touchable';

/** The circle alone, for a control whose whole surface is the touch target. */
export function CheckIndicator({ isChecked, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked, style]}>
      {isChecked && <Icon name="checkmark" size={17} color="white" />}
    </View>
  );
}

export function Checkbox({ label, value, onChange, style, ...props }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      hasHaptic
      onPress={() => onChange(!value)}
      style={[useStyles().touchArea, style]}
      {...props}
    >
      <CheckIndicator isChecked={value} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
