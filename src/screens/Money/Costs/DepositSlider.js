import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Column, Row, Text, useTheme } from '../../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme';
import { formatPercent } from '../../../lib/money';

const MAX_PCT = 50;
const THUMB_SIZE = 28;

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
          aria-label={t('costs.depositSlider')}
          aria-valuenow={position}
          aria-valuetext={formatPercent(depositPct)}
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
