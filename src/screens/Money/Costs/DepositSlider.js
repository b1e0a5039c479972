import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Column, Row, Text, useTheme } from '../../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { formatPercent } from '../../../lib/money';

const MAX_PCT = 50;
const THUMB_SIZE = 28;
/** Without these, a screen reader announces the position as a share of the slider's range. */
const STEP_LABELS = Array.from({ length: MAX_PCT + 1 }, (_, step) => String(step));

function EndLabel({ percent }) {
  return (
    <Text aria-hidden variant="caption" color="foregroundMuted">
      {formatPercent(String(percent))}
    </Text>
  );
}

/** Covers the usual deposits in whole points; a larger deposit rests at the right end. */
export function DepositSlider({ depositPct, onChange }) {
  const { t } = useTranslation('money');
  const { colors } = useTheme();
  const position = Math.min(Math.round(Number(depositPct)), MAX_PCT);
  return (
    <Row gap="sm" style={styles.row}>
      <EndLabel percent={0} />
      <Column fill>
        <Slider
          accessibilityLabel={t('costs.depositSlider')}
          accessibilityIncrements={STEP_LABELS}
          accessibilityUnits={t('costs.depositSliderUnits')}
          aria-valuenow={position}
          value={position}
          maximumValue={MAX_PCT}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.chartDeposit}
          minimumTrackTintColor={colors.chartDeposit}
          maximumTrackTintColor={colors.track}
          onSlidingStart={Keyboard.dismiss}
          onValueChange={(value) => onChange(String(Math.round(value)))}
          style={styles.slider}
        />
      </Column>
      <EndLabel percent={MAX_PCT} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
  slider: { height: MIN_TOUCH_SIZE },
});
