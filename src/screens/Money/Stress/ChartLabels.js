import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, Text } from '../../../components/ui';
import { RADII, SPACING, TYPOGRAPHY } from '../../../constants/theme';
import { formatPercent } from '../../../lib/money';
import { CALLOUT_STEM_HEIGHT } from './ChartPlot';

const LINE_HEIGHT = TYPOGRAPHY.caption.lineHeight;
const LABEL_WIDTH = 56;
const LIMIT_LABEL_WIDTH = 120;
const MIN_RATE_LABEL_SPACING = 44;
const CALLOUT_HEIGHT = 22;

/** One line of text, vertically centred on `y`. It does not scale: the rows repeat its content. */
function ChartLabel({ left, y, width, isStrong, ...textProps }) {
  const positionStyle = { left, top: y - LINE_HEIGHT / 2, width };
  return (
    <Text
      variant="caption"
      weight={isStrong ? 'semibold' : 'regular'}
      color={isStrong ? 'foreground' : 'foregroundMuted'}
      numberOfLines={1}
      allowFontScaling={false}
      style={[useStyles().label, positionStyle]}
      {...textProps}
    />
  );
}

function CenteredLabel({ x, ...props }) {
  return <ChartLabel left={x - LABEL_WIDTH / 2} width={LABEL_WIDTH} align="center" {...props} />;
}

function LimitLabels({ geometry: { left, right, crossing }, limitText, rateText }) {
  const { t } = useTranslation('money');
  const { x, y } = crossing;
  const calloutStyle = {
    left: Math.min(x - LABEL_WIDTH / 2, right - LABEL_WIDTH),
    top: y - CALLOUT_STEM_HEIGHT - CALLOUT_HEIGHT,
  };
  // The curve rises to the right, so the free corners are upper left and lower right.
  const captionProps =
    x - left > LIMIT_LABEL_WIDTH + SPACING.sm
      ? { left, y: y - 10 }
      : { left: right - LIMIT_LABEL_WIDTH, y: y + 10, align: 'right' };
  return (
    <>
      <ChartLabel isStrong left={0} y={y} width={left}>
        {limitText}
      </ChartLabel>
      <ChartLabel isStrong width={LIMIT_LABEL_WIDTH} {...captionProps}>
        {t('stress.limitLine')}
      </ChartLabel>
      <View style={[useStyles().callout, calloutStyle]}>
        <Text variant="caption" weight="bold" color="inverseForeground" allowFontScaling={false}>
          {rateText}
        </Text>
      </View>
    </>
  );
}

export function ChartLabels({ geometry, budget, stress, format }) {
  const { t } = useTranslation('money');
  const { left, bottom, ticks, markers, crossing } = geometry;
  const [today] = markers;
  const isCrowded = markers[1].x - today.x < MIN_RATE_LABEL_SPACING;
  const rateMarkers = isCrowded ? [today, markers[markers.length - 1]] : markers;
  const isClearOfLimit = (y, distance) => !crossing || Math.abs(y - crossing.y) > distance;
  return (
    <>
      {ticks
        .filter(({ y }) => isClearOfLimit(y, LINE_HEIGHT))
        .map(({ amount, y }) => (
          <ChartLabel key={amount} left={0} y={y} width={left}>
            {format(amount)}
          </ChartLabel>
        ))}
      {rateMarkers.map(({ ratePct, x }) => (
        <CenteredLabel key={ratePct} x={x} y={bottom + LINE_HEIGHT}>
          {formatPercent(ratePct)}
        </CenteredLabel>
      ))}
      {isClearOfLimit(today.y, 2 * LINE_HEIGHT) && (
        <CenteredLabel isStrong x={today.x} y={today.y - LINE_HEIGHT - 2}>
          {t('stress.today')}
        </CenteredLabel>
      )}
      {crossing && (
        <LimitLabels
          geometry={geometry}
          limitText={format(budget.monthlyLimit)}
          rateText={formatPercent(stress.limitCrossing.ratePct)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { position: 'absolute' },
  callout: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: CALLOUT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.inverseSurface,
  },
}));
