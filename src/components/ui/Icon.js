import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { useTheme } from './ThemeContext';

/** A decorative Ionicon. `color` is a colour token name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'foreground', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});
