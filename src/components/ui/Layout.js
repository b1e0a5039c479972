import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { createThemedStyles } from './ThemeContext';

/** A vertical stack. `gap` is a `SPACING` key or 'none'; `fill` takes the remaining space. */
export function Column({ gap = 'md', fill = false, style, ...props }) {
  return <View style={[gapStyles[gap], fill && styles.fill, style]} {...props} />;
}

/** A horizontal, vertically centred stack. `spread` pushes its children to both ends. */
export function Row({ gap = 'md', fill = false, spread = false, wrap = false, style, ...props }) {
  return (
    <Column
      gap={gap}
      fill={fill}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
      {...props}
    />
  );
}

export const Divider = memo(function Divider({ style }) {
  return <View style={[useDividerStyles().divider, style]} />;
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});

const useDividerStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));
