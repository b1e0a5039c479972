import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { MISSING_VALUE } from '../../lib/money';
import { Text, Touchable } from '../ui';
import { CellValue } from './CellValue';

function describeValue(cell, t) {
  if (cell.text === MISSING_VALUE) return t('table.unknown');
  const value = cell.isRating ? t('table.stars', { rating: cell.text }) : cell.text;
  return [value, cell.detail].filter(Boolean).join(' ');
}

/** A screen reader hears the column, the row and the value. */
export function TableCell({ cell, row, column, layout, onEdit }) {
  const { t } = useTranslation('compare');
  const labelParts = [
    column.title,
    row.label,
    describeValue(cell, t),
    cell.isBest && t('table.best'),
  ];
  const Container = cell.editFields ? Touchable : View;
  const roleProps = cell.editFields
    ? { accessibilityHint: t('table.editHint'), onPress: () => onEdit(column.key, cell.editFields) }
    : { accessible: true, role: 'group' };
  return (
    <Container
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.cell, layout.isStacked ? styles.stacked : layout.styles.column]}
      {...roleProps}
    >
      {layout.isStacked && (
        <Text variant="small" style={[layout.styles.column, layout.styles.cellPadding]}>
          {column.title}
        </Text>
      )}
      <CellValue cell={cell} row={row} layout={layout} />
    </Container>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 6 },
  stacked: { flexDirection: 'row', alignItems: 'center' },
});
