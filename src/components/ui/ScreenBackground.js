import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from './ThemeContext';

const GLOW_RADIUS = 380;

export const ScreenBackground = memo(function ScreenBackground() {
  const { colors } = useTheme();
  const gradientId = useId();
  const circle = { cx: GLOW_RADIUS, cy: 0, r: GLOW_RADIUS };
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width={GLOW_RADIUS} height={GLOW_RADIUS}>
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" {...circle}>
            <Stop offset={0} stopColor={colors.backgroundGradient} stopOpacity={0.17} />
            <Stop offset={1} stopColor={colors.backgroundGradient} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle {...circle} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
