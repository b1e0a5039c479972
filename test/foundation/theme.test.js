import { DARK_THEME, LIGHT_THEME, TONES } from '../../src/constants/theme';

const TEXT_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((background) =>
    ['foreground', 'foregroundMuted', 'accent', 'success', 'warning', 'danger'].map((text) => [
      text,
      background,
    ]),
  ),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
  ['heroForegroundMuted', 'heroEnd'],
  ['heroButtonForeground', 'heroButton'],
  ['inverseAccent', 'inverseSurface'],
];

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([LIGHT_THEME, DARK_THEME])('$scheme text colours meet WCAG AA', ({ colors }) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});
