import { TONES } from '../../constants/theme';
import { createThemedStyles } from './ThemeContext';

const useToneStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(
    Object.entries(TONES).map(([tone, { background }]) => [
      tone,
      { backgroundColor: colors[background] },
    ]),
  ),
);

/** Returns the background style and the foreground colour token of a `TONES` key. */
export function useToneStyle(tone) {
  return { backgroundStyle: useToneStyles()[tone], color: TONES[tone].foreground };
}
