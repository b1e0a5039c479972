import { Pressable, StyleSheet } from 'react-native';

import { useServices } from '../../services/ServicesContext';

/** A `Pressable` with the app's pressed state and an optional selection haptic. */
export function Touchable({ role = 'button', hasHaptic = false, onPress, style, ...props }) {
  const { haptics } = useServices();

  function handlePress() {
    if (hasHaptic) haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
