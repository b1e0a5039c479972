import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII, SPACING } from '../../constants/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { createThemedStyles } from './ThemeContext';

const PULSE_DURATION_MS = 900;

/** Wraps `SkeletonBlock`s: pulses them together, and reads "Loading" once. */
export function Skeleton({ children, style }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[useStyles().group, pulseStyle, style]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height = 14, borderRadius = RADII.cell, style }) {
  const sizeStyle = { width, height, borderRadius };
  return <View style={[useStyles().block, sizeStyle, style]} />;
}

/** The skeleton of a list of cards that each have a leading tile and two lines. */
export function ListSkeleton({ rowCount = 4 }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <SkeletonBlock width={44} height={44} borderRadius={RADII.field} />
            <Column fill gap="sm">
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACING.md },
  block: { backgroundColor: colors.track },
}));
