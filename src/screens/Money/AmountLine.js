import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../components/ui';
import { SeriesDot } from './SeriesDot';

const TEXT_PROPS = {
  item: { label: { weight: 'medium' }, amount: { weight: 'semibold' } },
  detail: { both: { variant: 'small', color: 'foregroundMuted' } },
  muted: { both: { color: 'foregroundMuted' } },
  total: { both: { variant: 'headline' } },
  positive: { both: { weight: 'semibold', color: 'success' } },
  negative: { both: { weight: 'semibold', color: 'danger' } },
};

/**
 * A label and its right-aligned amount, read as one item by screen readers.
 *
 * @param {{kind?: keyof typeof TEXT_PROPS}} props
 */
export const AmountLine = memo(function AmountLine({ label, amount, kind = 'item', dotColor }) {
  const textProps = TEXT_PROPS[kind];
  return (
    <Row accessible gap="sm">
      {dotColor && <SeriesDot color={dotColor} />}
      <Text {...textProps.both} {...textProps.label} style={styles.label}>
        {label}
      </Text>
      <Text {...textProps.both} {...textProps.amount} align="right">
        {amount}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  label: { flex: 1 },
});
