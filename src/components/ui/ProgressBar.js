import { View } from 'react-native';

import { RADII } from '../../constants/theme';
import { createThemedStyles } from './ThemeContext';

/** `progress` is 0 to 1. Without a `label` the bar is hidden from screen readers. */
export function ProgressBar({ progress, label, isOutsideCard = false, style }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const widthStyle = { width: `${percent}%` };
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOutsideCard && styles.outsideTrack, style]}
    >
      <View style={[styles.fill, progress >= 1 && styles.complete, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.track },
  outsideTrack: { backgroundColor: colors.accentBorder },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.chartDeposit },
  complete: { backgroundColor: colors.chartFees },
}));
