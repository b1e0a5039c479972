import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card, Divider, Text } from '../ui';
import { getLayoutStyles } from './layout';
import { TableCell } from './TableCell';

function TableRow({ row, columns, isDense, onEditCell }) {
  const layout = getLayoutStyles(isDense);
  return (
    <>
      {/* Each cell's label repeats the caption, so a screen reader skips it. */}
      <Text
        aria-hidden
        variant="caption"
        color="foregroundMuted"
        style={[styles.caption, layout.cellPadding]}
      >
        {row.label}
      </Text>
      <View style={layout.columns}>
        {row.cells.map((cell, index) => (
          <TableCell
            key={columns[index].key}
            cell={cell}
            row={row}
            column={columns[index]}
            isDense={isDense}
            onEdit={onEditCell}
          />
        ))}
      </View>
    </>
  );
}

export function RowGroup({ group, ...rowProps }) {
  const layout = getLayoutStyles(rowProps.isDense);
  return (
    <Card style={[styles.card, layout.cardPadding]}>
      <Text role="heading" variant="headline" style={layout.cellPadding}>
        {group.title}
      </Text>
      {group.rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider />}
          <TableRow row={row} {...rowProps} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  caption: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});
