import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../components/ui';

export const DOT_SIZE = 8;

/** The legend mark of a chart series. `color` is a colour token name. */
export function SeriesDot({ color }) {
  const colorStyle = { backgroundColor: useTheme().colors[color] };
  return <View style={[styles.dot, colorStyle]} />;
}

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
