export { AmountField } from './AmountField';
export { DecimalField } from './DecimalField';
export { IntegerField } from './IntegerField';
export { PercentField } from './PercentField';
export { useInvalidEntries } from './useInvalidEntries';
