import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { TYPOGRAPHY } from '../../constants/theme';
import { createThemedStyles } from './ThemeContext';

// Titles are already large, so they scale less than body text under the system's text size.
const MAX_FONT_SCALES = { display: 1.2, displayWords: 1.2, title1: 1.4, title2: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

/**
 * @param {object} props
 * @param {keyof typeof TYPOGRAPHY} [props.variant]
 * @param {string} [props.color] A colour token name.
 * @param {'regular' | 'medium' | 'semibold' | 'bold'} [props.weight]
 * @param {'center' | 'right'} [props.align]
 */
export const Text = memo(function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  align,
  style,
  ...props
}) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        colorStyles[color],
        styles[weight],
        styles[align],
        style,
      ]}
      {...props}
    />
  );
});

const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  base: { fontVariant: ['tabular-nums'] },
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
