import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from './ui';

// Coordinates are in the 150 × 100 view box, where the ground is at y = 82.
const createWindowRow = (y, xs) => xs.map((x) => ({ x, y }));

const GROUND_FLOOR_WINDOWS = createWindowRow(65, [56, 85]);
const FIRST_FLOOR_WINDOWS = createWindowRow(49, [56, 70.5, 85]);

const HOUSE = {
  wall: 'M50 82V46l25-20 25 20v36Z',
  roof: 'M45 48 75 24l30 24-30-24Z',
  chimney: 'M87 26h6v13l-6-4Z',
  windows: [...GROUND_FLOOR_WINDOWS, ...FIRST_FLOOR_WINDOWS],
};

const BUILDINGS_BY_TYPE = {
  bungalow: {
    wall: 'M40 82V58h70v24Z',
    roof: 'M37 58l17-16h42l17 16Z',
    chimney: 'M85 34h6v8h-6Z',
    windows: createWindowRow(65, [44, 56, 85, 97]),
  },
  flat: {
    wall: 'M50 82V27h50v55Z',
    roof: 'M49 26h52Z',
    chimney: 'M84 19h11v7H84Z',
    windows: [...HOUSE.windows, ...createWindowRow(33, [56, 70.5, 85])],
  },
};

/** Colour token names. A home's id picks one, which helps to tell drawn homes apart. */
const PALETTES = [
  { roof: 'chartLine', door: 'rating' },
  { roof: 'danger', door: 'chartLine' },
  { roof: 'chartFees', door: 'danger' },
  { roof: 'rating', door: 'chartFees' },
  { roof: 'foregroundMuted', door: 'danger' },
  { roof: 'warning', door: 'chartLine' },
];

function choosePalette(id) {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return PALETTES[checksum % PALETTES.length];
}

function Tree({ x, radius, colors }) {
  return (
    <G>
      <Circle cx={x} cy={72 - radius} r={radius} fill={colors.chartFees} opacity={0.6} />
      <Path
        d={`M${x} 82V${70 - radius}M${x} ${76 - radius}l4-4`}
        stroke={colors.success}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </G>
  );
}

function Landscape({ colors }) {
  return (
    <G>
      <Rect width={150} height={100} fill={colors.accentBorder} opacity={0.4} />
      <Circle cx={117} cy={41} r={6} fill={colors.heroTax} />
      <Path
        d="M24 46a4 4 0 0 1 1-8 6 6 0 0 1 11-1 4.5 4.5 0 0 1 2 9Z"
        fill={colors.white}
        opacity={0.7}
      />
      <Path d="M0 68q35-6 75 8 40-10 75-5v29H0Z" fill={colors.chartFees} opacity={0.18} />
      <Rect y={82} width={150} height={18} fill={colors.chartFees} opacity={0.3} />
      <Path d="M70 82h10l6 18H64Z" fill={colors.white} opacity={0.6} />
      <Tree x={29} radius={10} colors={colors} />
      <Tree x={121} radius={8} colors={colors} />
    </G>
  );
}

function Window({ x, y, colors }) {
  return (
    <G>
      <Rect x={x} y={y} width={9} height={10} rx={1} fill={colors.heroDeposit} />
      <Path d={`M${x + 4.5} ${y}v10M${x} ${y + 5}h9`} stroke={colors.surface} strokeWidth={0.8} />
    </G>
  );
}

/** Fills its parent with a drawing of the home's type, in the theme's colours. */
export function HomeDrawing({ home }) {
  const { colors } = useTheme();
  const { wall, roof, chimney, windows } = BUILDINGS_BY_TYPE[home.type] ?? HOUSE;
  const palette = choosePalette(home.id);
  const roofColor = colors[palette.roof];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 150 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Landscape colors={colors} />
      <Path d={chimney} fill={roofColor} opacity={0.75} />
      <Path d={wall} fill={colors.surface} />
      <Path d={roof} fill={roofColor} stroke={roofColor} strokeWidth={4.5} strokeLinejoin="round" />
      {windows.map(({ x, y }) => (
        <Window key={`${x}:${y}`} x={x} y={y} colors={colors} />
      ))}
      <Path d="M70 82V69a5 5 0 0 1 10 0v13Z" fill={colors[palette.door]} />
      <Circle cx={77.5} cy={75} r={0.8} fill={colors.surface} />
    </Svg>
  );
}
