import { StyleSheet } from 'react-native';

/** Columns never scroll sideways, so their text grows less than other text under large type. */
export const MAX_FONT_SCALE = 1.35;

function createLayoutStyles({ cardPadding, cellPadding, gap }) {
  return StyleSheet.create({
    cardPadding: { paddingHorizontal: cardPadding },
    cellPadding: { paddingHorizontal: cellPadding },
    columns: { flexDirection: 'row', gap },
    column: { flex: 1, minWidth: 0 },
  });
}

const REGULAR_STYLES = createLayoutStyles({ cardPadding: 8, cellPadding: 8, gap: 4 });
const DENSE_STYLES = createLayoutStyles({ cardPadding: 6, cellPadding: 5, gap: 2 });

/** The header and the rows share these styles, which keeps their columns aligned. */
export function getLayoutStyles(isDense) {
  return isDense ? DENSE_STYLES : REGULAR_STYLES;
}
