import { StyleSheet, useWindowDimensions } from 'react-native';

import { useMoneyOptions } from '../../hooks/useMoneyFormat';
import { formatMoney, hasPence } from '../../lib/money';
import { Column, FieldError, Row, Text } from '../ui';
import { BudgetField, RANGE_FIELDS } from './BudgetField';

/** Wide enough for "£ 1,500" or "25 yrs" at the default text size. */
const BASE_FIELD_WIDTH = 96;
const FIELD_PADDING = 30;
const CHARACTER_WIDTH = 9.5;

/** Returns `getWidthStyle(name, value)`. A long amount widens its field, and the row wraps. */
function useWidthStyle() {
  const { fontScale } = useWindowDimensions();
  const options = useMoneyOptions();
  return (name, value) => {
    const amount = name in RANGE_FIELDS ? null : value;
    const text = amount ? formatMoney(amount, { ...options, showPence: hasPence(amount) }) : '';
    return {
      flexBasis: BASE_FIELD_WIDTH * fontScale,
      minWidth: FIELD_PADDING + text.length * CHARACTER_WIDTH * fontScale,
    };
  };
}

/** Budget fields side by side. Their errors go below the row, where they have the full width. */
export function BudgetFieldRow({ form, names, propsByName = {}, hint }) {
  const getWidthStyle = useWidthStyle();
  return (
    <Column gap="sm">
      <Row gap="sm" wrap style={styles.row}>
        {names.map((name) => (
          <BudgetField
            key={name}
            form={form}
            name={name}
            isErrorHidden
            style={[
              styles.field,
              getWidthStyle(name, propsByName[name]?.value ?? form.budget[name]),
            ]}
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
  field: { flexGrow: 1 },
});
