export { findBestIndexes, keepDifferences } from './bestCells';
export { buildComparison, MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from './comparison';
export { renderComparisonPdf } from './comparisonPdf';
