import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/theme';
import { Text } from './Text';
import { useToneStyle } from './useToneStyle';

const TEXT_VARIANTS = { small: 'small', medium: 'button', large: 'title1' };

function getInitials(name, maxCount) {
  const words = name.trim().split(/\s+/).slice(0, maxCount);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}

/** @param {{size?: keyof typeof TEXT_VARIANTS}} props */
export function Avatar({ name, tone = 'accent', size = 'medium', style }) {
  const { backgroundStyle, color } = useToneStyle(tone);
  return (
    <View aria-hidden style={[styles.avatar, styles[size], backgroundStyle, style]}>
      <Text variant={TEXT_VARIANTS[size]} weight="semibold" color={color} allowFontScaling={false}>
        {getInitials(name, size === 'small' ? 1 : 2)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  small: { width: 32, height: 32 },
  medium: { width: 44, height: 44 },
  large: { width: 76, height: 76 },
});
