import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from './Text';
import { useTheme } from './ThemeContext';

const SIZE = 88;
const STROKE_WIDTH = 7;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** The ring of a `HeroCard`. `progress` is 0 to 1; `value` and `caption` are its text. */
export function ProgressRing({ progress, value, caption, color = 'heroProgress' }) {
  const { colors } = useTheme();
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };
  return (
    <View accessible role="img" aria-label={`${value} ${caption}`} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.arc}>
        <Circle {...circle} stroke={colors.heroTrack} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[Math.min(progress, 1) * CIRCUMFERENCE, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text
        variant={value.length > 4 ? 'headline' : 'title2'}
        color="white"
        allowFontScaling={false}
      >
        {value}
      </Text>
      <Text variant="caption" color="heroForegroundMuted" allowFontScaling={false}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
