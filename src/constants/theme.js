const LIGHT_COLORS = {
  background: '#F1F6FC',
  backgroundGradient: '#2F6DB5',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F6FB',
  divider: '#E7EDF5',
  track: '#DCE5F2',
  outline: '#7D8DA5',
  scrim: '#08101E75',
  foreground: '#0B1524',
  foregroundMuted: '#526178',
  primary: '#1B5AA8',
  accent: '#18529A',
  accentTint: '#E6EFFA',
  accentBorder: '#B5CCE9',
  success: '#146C3C',
  successTint: '#E4F4EA',
  warning: '#85510C',
  warningTint: '#FCF0DB',
  danger: '#B42631',
  dangerTint: '#FCEBEC',
  heroStart: '#0E2B52',
  heroEnd: '#1C589C',
  heroForegroundMuted: '#CFE0F5',
  heroProgress: '#6FE3AC',
  heroDeposit: '#9CCBFF',
  heroTax: '#FFCE80',
  heroFees: '#6FE3AC',
  heroButton: '#FFFFFF',
  heroButtonForeground: '#0E2B52',
  chartDeposit: '#2A78D6',
  chartTax: '#C77D14',
  chartFees: '#159A68',
  chartLine: '#2A78D6',
  rating: '#C77D14',
  inverseSurface: '#0B1524',
  inverseForeground: '#FFFFFF',
  inverseAccent: '#9CCBFF',
};

const DARK_COLORS = {
  background: '#0A0807',
  backgroundGradient: '#FF6020',
  surface: '#171413',
  surfaceMuted: '#231F1D',
  divider: '#2A2523',
  track: '#332D2A',
  outline: '#857C76',
  // Black, because the light theme's scrim is brighter than a dark sheet.
  scrim: '#000000A8',
  foreground: '#F7F5F3',
  foregroundMuted: '#B3ACA6',
  primary: '#C8400F',
  accent: '#FF9D73',
  accentTint: '#33190F',
  accentBorder: '#6E3820',
  success: '#74DFA3',
  successTint: '#14291E',
  warning: '#FFCB82',
  warningTint: '#302412',
  danger: '#FF8A9A',
  dangerTint: '#3A161C',
  heroStart: '#1A100C',
  heroEnd: '#47190A',
  heroForegroundMuted: '#E3CFC5',
  heroProgress: '#FF9D73',
  heroDeposit: '#FF9D73',
  heroTax: '#FFE3A8',
  heroFees: '#74DFA3',
  heroButton: '#C8400F',
  heroButtonForeground: '#FFFFFF',
  chartDeposit: '#FF9D73',
  chartTax: '#FFE3A8',
  chartFees: '#74DFA3',
  chartLine: '#8DBEFF',
  rating: '#FFC267',
  inverseSurface: '#F7F5F3',
  inverseForeground: '#171413',
  inverseAccent: '#A8330A',
};

const SHARED_COLORS = {
  white: '#FFFFFF',
  transparent: 'transparent',
  heroTrack: '#FFFFFF2B',
  pictureOverlay: '#08101EB8',
  welcomeStart: '#0B2245',
  welcomeEnd: '#163F6E',
  welcomeForegroundMuted: '#CFE0F5',
};

export const LIGHT_THEME = {
  scheme: 'light',
  colors: { ...SHARED_COLORS, ...LIGHT_COLORS },
  elevation: {
    card: { boxShadow: '0 4px 14px #183E730F' },
    hero: { boxShadow: '0 8px 18px #0E2B5229' },
  },
};

export const DARK_THEME = {
  scheme: 'dark',
  colors: { ...SHARED_COLORS, ...DARK_COLORS },
  elevation: {
    card: { borderWidth: 1, borderColor: DARK_COLORS.divider },
    hero: { borderWidth: 1, borderColor: `${DARK_COLORS.accent}33` },
  },
};

/** Colour token names of each tone, shared by badges, notices and icon tiles. */
export const TONES = {
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'foregroundMuted', background: 'surfaceMuted' },
  primary: { foreground: 'white', background: 'primary' },
};

export const TYPOGRAPHY = {
  display: { fontSize: 42, lineHeight: 48, fontWeight: '700', letterSpacing: -0.8 },
  displayWords: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  title1: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title2: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  control: { fontSize: 14, lineHeight: 21, fontWeight: '500' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const RADII = { cell: 9, field: 14, button: 16, card: 22, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 44;
