import { StyleSheet, useWindowDimensions } from 'react-native';

const DENSE_COLUMN_COUNT = 4;
// The screen width that one column needs for a six-figure price at the default text size.
const MIN_COLUMN_WIDTH = 78;

function createLayoutStyles({ margin, cardPadding, cellPadding, gap }) {
  return StyleSheet.create({
    margin: { paddingHorizontal: margin },
    cardPadding: { paddingHorizontal: cardPadding },
    cellPadding: { paddingLeft: cellPadding, paddingRight: cellPadding / 2 },
    columns: { flexDirection: 'row', gap },
    column: { flex: 1, minWidth: 0 },
  });
}

const REGULAR_STYLES = createLayoutStyles({ margin: 12, cardPadding: 8, cellPadding: 8, gap: 4 });
const DENSE_STYLES = createLayoutStyles({ margin: 8, cardPadding: 6, cellPadding: 5, gap: 2 });

/**
 * The header and the rows share `styles`, which keeps their columns aligned. The table never
 * scrolls sideways: when large text leaves a column too narrow, `isStacked` gives each cell a line.
 */
export function useTableLayout(columnCount) {
  const { width, fontScale } = useWindowDimensions();
  const isDense = columnCount >= DENSE_COLUMN_COUNT;
  return {
    isDense,
    isStacked: width / columnCount / fontScale < MIN_COLUMN_WIDTH,
    styles: isDense ? DENSE_STYLES : REGULAR_STYLES,
  };
}

/** Lets an amount in the millions wrap after a thousands separator, and not between digits. */
export function addBreakOpportunities(text) {
  return text.replace(/\d+(,\d{3}){2,}/g, (amount) => amount.replace(/,/g, ',\u200b'));
}
