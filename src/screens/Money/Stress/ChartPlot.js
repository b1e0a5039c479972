import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { useTheme } from '../../../components/ui';
import { CHART_HEIGHT } from './chartGeometry';

export const CALLOUT_STEM_HEIGHT = 16;

const formatPoints = (points) => points.map(({ x, y }) => `${x},${y}`).join(' ');

/** A part of the curve, filled down to `baseline`. */
function CurveSegment({ points, baseline, color, fill, fillOpacity }) {
  if (points.length === 0) return null;
  const corners = [points[points.length - 1], points[0]].map(({ x }) => ({ x, y: baseline }));
  return (
    <>
      <Polygon points={formatPoints([...points, ...corners])} fill={fill} opacity={fillOpacity} />
      <Polyline points={formatPoints(points)} fill="none" stroke={color} strokeWidth={2.5} />
    </>
  );
}

function LimitLine({ geometry: { left, right, crossing } }) {
  const { colors } = useTheme();
  const { x, y } = crossing;
  const stroke = colors.foreground;
  return (
    <>
      <Line x1={left} x2={right} y1={y} y2={y} stroke={stroke} strokeDasharray={[4, 4]} />
      <Line x1={x} x2={x} y1={y} y2={y - CALLOUT_STEM_HEIGHT} stroke={stroke} />
      <Circle cx={x} cy={y} r={4.5} fill={colors.surface} stroke={stroke} strokeWidth={2} />
    </>
  );
}

/** The chart's shapes. Its text is laid over it by `ChartLabels`. */
export function ChartPlot({ geometry }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { left, right, bottom, ticks, below, above, crossing, markers } = geometry;
  return (
    <Svg width={right} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.chartLine} stopOpacity={0.28} />
          <Stop offset={1} stopColor={colors.chartLine} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {[...ticks.map((tick) => tick.y), bottom].map((y, index) => (
        <Line key={index} x1={left} x2={right} y1={y} y2={y} stroke={colors.divider} />
      ))}
      <CurveSegment
        points={below}
        baseline={bottom}
        color={colors.chartLine}
        fill={`url(#${gradientId})`}
      />
      <CurveSegment
        points={above}
        baseline={crossing?.y ?? bottom}
        color={colors.danger}
        fill={colors.danger}
        fillOpacity={0.14}
      />
      {markers.map(({ risePoints, isOverLimit, x, y }) => (
        <Circle
          key={risePoints}
          cx={x}
          cy={y}
          r={risePoints === 0 ? 6 : 4.5}
          fill={isOverLimit ? colors.danger : colors.chartLine}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
      {crossing && <LimitLine geometry={geometry} />}
    </Svg>
  );
}
