import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NUMBER_LIMITS } from '../../lib/homes';
import { divideAmount, formatNumber, getCurrency, multiplyAmount } from '../../lib/money';
import { AmountField, DecimalField, IntegerField } from '../numberFields';
import { Row, SegmentedControl, TextField } from '../ui';

const TEXT_INPUT_PROPS = {
  address: { autoCapitalize: 'words', autoCorrect: false },
  area: { autoCapitalize: 'words', autoCorrect: false },
  listingUrl: { autoCapitalize: 'none', autoCorrect: false, inputMode: 'url' },
  notes: { multiline: true },
};

const HINT_KEYS = {
  serviceCharge: 'hints.zeroIfNone',
  groundRent: 'hints.zeroIfNone',
  offerPrice: 'hints.offerPrice',
};

const SQM_PER_SQFT = '0.09290304';
const SQFT_LIMITS = { min: '11', max: '100000', maxDigits: 2 };

function getNumberProps({ name, form, label, value, onChange, autoFocus }) {
  return {
    label,
    value,
    autoFocus,
    limits: NUMBER_LIMITS[name],
    error: form.getError(name),
    onChangeValue: onChange,
    ...form.entries.getFieldProps(name),
  };
}

export function TextInput({ name, form, label, value, onChange, autoFocus }) {
  return (
    <TextField
      label={label}
      value={value ?? ''}
      autoFocus={autoFocus}
      error={form.getError(name)}
      onChangeText={onChange}
      {...TEXT_INPUT_PROPS[name]}
    />
  );
}

export function IntegerInput(props) {
  return <IntegerField {...getNumberProps(props)} />;
}

export function AmountInput(props) {
  const { t } = useTranslation('homes');
  const hintKey = HINT_KEYS[props.name];
  return (
    <AmountField
      {...getNumberProps(props)}
      currency={getCurrency(props.form.rules)}
      hint={hintKey && t(hintKey)}
    />
  );
}

/** Stores square metres, and also takes square feet, which most UK listings quote. */
export function FloorAreaInput(props) {
  const { t } = useTranslation('homes');
  const [unit, setUnit] = useState('sqm');
  const { value, onChange } = props;
  const sqftProps = {
    value: value && formatNumber(divideAmount(value, SQM_PER_SQFT), 0),
    limits: SQFT_LIMITS,
    onChangeValue: (sqft) => onChange(sqft && multiplyAmount(sqft, SQM_PER_SQFT)),
  };
  return (
    <Row style={styles.floorArea}>
      <DecimalField
        key={unit}
        {...getNumberProps(props)}
        {...(unit === 'sqft' && sqftProps)}
        unit={t(`units.${unit}`)}
        style={styles.floorAreaField}
      />
      <SegmentedControl
        options={['sqm', 'sqft'].map((option) => ({ value: option, label: t(`units.${option}`) }))}
        value={unit}
        onChange={setUnit}
        style={styles.unitControl}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  floorArea: { alignItems: 'flex-start' },
  floorAreaField: { flex: 1 },
  // The margin aligns the control with the input, below the field's label.
  unitControl: { width: 128, marginTop: 25 },
});
