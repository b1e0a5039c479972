import { useTranslation } from 'react-i18next';

import { isFieldApplicable } from '../../lib/homes';
import {
  ChoiceInput,
  EnergyRatingInput,
  FeaturesInput,
  RegionInput,
  TypeInput,
} from './choiceInputs';
import { AmountInput, FloorAreaInput, IntegerInput, TextInput } from './typedInputs';

const INPUTS = {
  address: TextInput,
  area: TextInput,
  price: AmountInput,
  region: RegionInput,
  type: TypeInput,
  bedrooms: IntegerInput,
  bathrooms: IntegerInput,
  floorAreaSqm: FloorAreaInput,
  energyRating: EnergyRatingInput,
  isNewBuild: ChoiceInput,
  tenure: ChoiceInput,
  leaseYears: IntegerInput,
  serviceCharge: AmountInput,
  groundRent: AmountInput,
  councilTax: AmountInput,
  features: FeaturesInput,
  listingUrl: TextInput,
  offerPrice: AmountInput,
  expectedRent: AmountInput,
  notes: TextInput,
};

/** The input for one field of a `useHomeForm` form. Renders nothing when it does not apply. */
export function HomeField({ form, name, autoFocus }) {
  const { t } = useTranslation('homes');
  if (!isFieldApplicable(form.draft, name)) return null;
  const Input = INPUTS[name];
  const { localTaxName, energyRatingName } = form.rules;
  return (
    <Input
      form={form}
      name={name}
      label={t(`fields.${name}`, { localTaxName, energyRatingName })}
      value={form.draft[name]}
      autoFocus={autoFocus}
      onChange={(value) => form.setValue(name, value)}
    />
  );
}
