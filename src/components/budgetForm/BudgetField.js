import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BUDGET_LIMITS } from '../../lib/money';
import { selectPartner } from '../../redux/records';
import { AmountField, IntegerField, PercentField } from '../numberFields';

/** These have a default, so an empty field would hide the value that the result uses. */
const REQUIRED_FEES = ['legalFee', 'surveyFee', 'movingCost'];

/** The components of the inputs that are not amounts. */
export const RANGE_FIELDS = {
  depositPct: PercentField,
  ratePct: PercentField,
  termYears: IntegerField,
};

function useFieldLabel(name) {
  const { t } = useTranslation('money');
  const partnerName = useSelector((state) => selectPartner(state)?.displayName);
  return name === 'partnerIncome' && partnerName
    ? t('fields.partnerIncome.namedLabel', { name: partnerName.split(' ')[0] })
    : t(`fields.${name}.label`);
}

/** The number field of the budget input `name`. `form` comes from `useBudgetForm`. */
export function BudgetField({ form, name, ...overrides }) {
  const { t } = useTranslation('money');
  const label = useFieldLabel(name);
  const props = { ...form.getFieldProps(name), label, limits: BUDGET_LIMITS[name] };

  const RangeField = RANGE_FIELDS[name];
  if (RangeField) {
    return (
      <RangeField
        {...props}
        isRequired
        value={form.budget[name]}
        rangeMessage={t(`fields.${name}.range`)}
        {...(name === 'termYears' && { unit: t('fields.termYears.unit') })}
        {...overrides}
      />
    );
  }

  const isRequired = REQUIRED_FEES.includes(name);
  const value = isRequired ? form.budget[name] : form.storedFields[name];
  return <AmountField {...props} isRequired={isRequired} value={value} {...overrides} />;
}
