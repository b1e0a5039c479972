import { LIGHT_THEME } from '../../constants/theme';

// Paper is white whatever the phone's theme is.
const { colors } = LIGHT_THEME;

export const STYLESHEET = `
  @page { margin: 14mm; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    margin: 0; color: ${colors.foreground}; overflow-wrap: anywhere; font-variant-numeric: tabular-nums;
    font: 9.5pt/1.35 -apple-system, Inter, Roboto, 'Helvetica Neue', Arial, sans-serif;
  }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
  .brand {
    float: right; margin: 5pt 0 0 12pt; color: ${colors.primary}; font-size: 13pt; font-weight: 700;
  }
  .brand svg { width: 14pt; height: 14pt; margin-right: 3pt; vertical-align: -2pt; }
  h1 { margin: 0; font-size: 20pt; letter-spacing: -0.3pt; }
  h2 { margin: 0 0 3pt; color: ${colors.accent}; font-size: 11pt; break-after: avoid; }
  section { margin-top: 11pt; break-inside: avoid; }
  p { margin: 3pt 0 0; color: ${colors.foregroundMuted}; }
  ul { margin: 0; padding-left: 13pt; }
  li { margin-top: 2pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 2.5pt 6pt; border-bottom: 0.5pt solid ${colors.track}; text-align: right; }
  th:first-child {
    width: 29%; padding-left: 0; color: ${colors.foregroundMuted}; font-weight: 400; text-align: left;
  }
  th:first-child:nth-last-child(2) { width: 70%; }
  thead th { vertical-align: top; }
  small { display: block; color: ${colors.foregroundMuted}; font-size: 8pt; font-weight: 400; }
  tr.total th, tr.total td { color: ${colors.foreground}; font-weight: 700; }
  tr td.best { background: ${colors.successTint}; color: ${colors.success}; font-weight: 600; }
  footer {
    margin-top: 12pt; padding: 7pt 10pt; border-radius: 6pt; background: ${colors.surfaceMuted};
    color: ${colors.foregroundMuted}; font-size: 8.5pt; break-inside: avoid;
  }
`;
