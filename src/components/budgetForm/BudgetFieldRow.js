import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, FieldError, Row, Text } from '../ui';
import { BudgetField } from './BudgetField';

/** Wide enough for "£ 1,500" or "25 years" at the default text size. */
const MIN_FIELD_WIDTH = 92;

/** Budget fields side by side. Their errors go below the row, where they have the full width. */
export function BudgetFieldRow({ form, names, propsByName = {}, hint }) {
  const widthStyle = { flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <Column gap="sm">
      <Row gap="sm" wrap style={styles.row}>
        {names.map((name) => (
          <BudgetField
            key={name}
            form={form}
            name={name}
            isErrorHidden
            style={[styles.field, widthStyle]}
            {...propsByName[name]}
          />
        ))}
      </Row>
      {names.map((name) => (
        <FieldError key={name} message={form.getInvalidEntry(name)?.message} />
      ))}
      {Boolean(hint) && (
        <Text variant="caption" color="foregroundMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flexGrow: 1, minWidth: 0 },
});
