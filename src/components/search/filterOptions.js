import { HOME_TYPES } from '../../lib/homes';
import { describeMinBeds, describeType, MIN_BEDS_OPTIONS } from '../../lib/search';

function createOptions(values, describeValue, t) {
  const options = values.map((value) => ({ value, label: describeValue(value, t) }));
  return [{ value: null, label: t('browse:any') }, ...options];
}

export const listMinBedsOptions = (t) => createOptions(MIN_BEDS_OPTIONS, describeMinBeds, t);

export const listTypeOptions = (t) => createOptions(HOME_TYPES, describeType, t);
