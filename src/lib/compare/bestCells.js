import { compareDecimals } from '../money';

const SIGNS = { lowest: 1, highest: -1 };

const getAppearance = ({ text, detail }) => `${text}\n${detail ?? ''}`;

/**
 * Returns the indexes of the best of `values` (decimal strings; null is unknown), ties included.
 * Returns none when the known values are all equal, since nothing then stands out.
 *
 * @param {'lowest' | 'highest'} direction
 */
export function findBestIndexes(values, direction) {
  const knownValues = values.filter((value) => value !== null);
  const [bestValue] = knownValues.sort((a, b) => SIGNS[direction] * compareDecimals(a, b));
  const indexes = values.flatMap((value, index) =>
    value !== null && compareDecimals(value, bestValue) === 0 ? [index] : [],
  );
  return indexes.length === knownValues.length ? [] : indexes;
}

/**
 * Returns `cells` with `isBest` set. Values in different units are not ranked, and cells that
 * round to the same text tie. An `isIneligible` cell is ranked but never marked, so a row has no
 * best cell when an incomplete total could still turn out to be the best.
 */
export function markBestCells(cells, direction) {
  const rankedCells = cells.filter((cell) => cell.value !== undefined);
  if (new Set(rankedCells.map((cell) => cell.unit)).size > 1) return cells;

  const rankedValues = rankedCells.map((cell) => cell.value);
  const bestAppearances = findBestIndexes(rankedValues, direction).map((index) =>
    getAppearance(rankedCells[index]),
  );
  const isLeading = (cell) => bestAppearances.includes(getAppearance(cell));
  if (rankedCells.every(isLeading)) return cells;
  return cells.map((cell) => ({ ...cell, isBest: isLeading(cell) && !cell.isIneligible }));
}

/** Returns `groups` with only the rows that satisfy `predicate`, and without empty groups. */
export function filterRows(groups, predicate) {
  return groups
    .map((group) => ({ ...group, rows: group.rows.filter(predicate) }))
    .filter((group) => group.rows.length > 0);
}

/** Returns `groups` without the rows whose cells all read the same. */
export function keepDifferences(groups) {
  return filterRows(groups, (row) => new Set(row.cells.map(getAppearance)).size > 1);
}
