import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useToneStyle } from './useToneStyle';

export function IconTile({ icon, tone = 'accent' }) {
  const { backgroundStyle, color } = useToneStyle(tone);
  return (
    <View style={[styles.tile, backgroundStyle]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 13 },
});
