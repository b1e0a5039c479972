import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from './ui';

const GROUND_Y = 82;

// Coordinates are in the 150 × 100 view box; a window is the [x, y] of its top-left corner.
const HOUSE = {
  wall: 'M49 82V44L75 23l26 21v38Z',
  roof: 'M43 47 75 21l32 26',
  chimney: 'M88 22h7v15h-7Z',
  windows: [
    [56, 46],
    [70, 46],
    [84, 46],
    [56, 64],
    [84, 64],
  ],
};
const BUILDINGS = {
  bungalow: {
    wall: 'M38 82V58l17-18h40l17 18v24Z',
    roof: 'M34 58l19-19h44l19 19Z',
    chimney: 'M84 30h7v10h-7Z',
    windows: [
      [43, 64],
      [55, 64],
      [85, 64],
      [97, 64],
    ],
  },
  flat: {
    wall: 'M49 82V20h52v62Z',
    roof: 'M47 20h56',
    chimney: 'M84 12h11v8H84Z',
    windows: [...HOUSE.windows, [56, 28], [70, 28], [84, 28]],
  },
};

function Tree({ x, radius, colors }) {
  return (
    <G>
      <Circle cx={x} cy={70 - radius} r={radius} fill={colors.chartFees} opacity={0.55} />
      <Path
        d={`M${x} ${72 - radius}V${GROUND_Y}`}
        stroke={colors.success}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}

/** Fills its parent with a drawing of a home of the given `type`, in the theme's colours. */
export function HomeDrawing({ type }) {
  const { colors } = useTheme();
  const { wall, roof, chimney, windows } = BUILDINGS[type] ?? HOUSE;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 150 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={150} height={100} fill={colors.accentBorder} opacity={0.45} />
      <Circle cx={120} cy={24} r={8} fill={colors.heroTax} />
      <Ellipse cx={20} cy={92} rx={70} ry={26} fill={colors.accentBorder} opacity={0.6} />
      <Ellipse cx={135} cy={94} rx={60} ry={24} fill={colors.accentBorder} opacity={0.6} />
      <Tree x={25} radius={11} colors={colors} />
      <Tree x={126} radius={9} colors={colors} />
      <Path d={chimney} fill={colors.chartDeposit} />
      <Path d={wall} fill={colors.surface} />
      <Path
        d={roof}
        fill={roof.endsWith('Z') ? colors.primary : 'none'}
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {windows.map(([x, y]) => (
        <Rect
          key={`${x}:${y}`}
          x={x}
          y={y}
          width={10}
          height={11}
          rx={1.5}
          fill={colors.heroDeposit}
        />
      ))}
      <Path d="M70 82V68a5 5 0 0 1 10 0v14Z" fill={colors.rating} />
      <Rect y={GROUND_Y} width={150} height={18} fill={colors.accentBorder} />
      <Path d="M70 82h10l6 18H64Z" fill={colors.surface} opacity={0.6} />
    </Svg>
  );
}
