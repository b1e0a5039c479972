import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Card, Divider, Text } from '../ui';
import { TableCell } from './TableCell';

function TableRow({ row, columns, layout, onEditCell }) {
  return (
    <>
      {/* Each cell's label repeats the caption, so a screen reader skips it. */}
      <Text
        aria-hidden
        variant="caption"
        color="foregroundMuted"
        style={[styles.caption, layout.styles.cellPadding]}
      >
        {row.label}
      </Text>
      <View style={!layout.isStacked && layout.styles.columns}>
        {row.cells.map((cell, index) => (
          <TableCell
            key={columns[index].key}
            cell={cell}
            row={row}
            column={columns[index]}
            layout={layout}
            onEdit={onEditCell}
          />
        ))}
      </View>
    </>
  );
}

export function RowGroup({ group, columns, layout, onEditCell }) {
  return (
    <Card style={[styles.card, layout.styles.cardPadding]}>
      <Text role="heading" variant="headline" style={layout.styles.cellPadding}>
        {group.title}
      </Text>
      {group.rows.map((row, index) => (
        <View key={row.key}>
          {index > 0 && <Divider />}
          <TableRow row={row} columns={columns} layout={layout} onEditCell={onEditCell} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: SPACING.sm },
  caption: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
});
