import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { ListItem } from './ListItem';
import { createThemedStyles } from './ThemeContext';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;
const ANIMATION_DURATION_MS = 140;

function SwitchIndicator({ value, disabled }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <View style={[styles.track, value && styles.checkedTrack, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

function getSwitchProps({ label, value, onChange, disabled }) {
  return {
    role: 'switch',
    'aria-label': label,
    'aria-checked': value,
    hasHaptic: true,
    disabled,
    onPress: () => onChange(!value),
  };
}

/** A switch alone; `label` is read by screen readers only. */
export function Switch(props) {
  return (
    <Touchable {...getSwitchProps(props)} style={useStyles().touchArea}>
      <SwitchIndicator value={props.value} disabled={props.disabled} />
    </Touchable>
  );
}

/** A list row that toggles as a whole. */
export function SwitchRow({ hint, icon, ...props }) {
  return (
    <ListItem
      {...getSwitchProps(props)}
      accessibilityHint={hint}
      icon={icon}
      title={props.label}
      subtitle={hint}
      trailing={<SwitchIndicator value={props.value} disabled={props.disabled} />}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 51,
    height: 31,
    padding: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  checkedTrack: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  thumb: { width: 27, height: 27, borderRadius: RADII.pill, backgroundColor: colors.white },
}));
