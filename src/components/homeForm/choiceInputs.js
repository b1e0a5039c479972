import { useTranslation } from 'react-i18next';

import { REGIONS } from '../../constants/profile';
import { ENERGY_RATINGS, FEATURES, HOME_TYPES, TENURES } from '../../lib/homes';
import { PickerField, SelectRow } from '../ui';
import { ChipGroup } from './ChipGroup';

const CHOICES = { tenure: TENURES, isNewBuild: [true, false] };

/** Pressing the selected chip again makes the value unknown. */
function SingleChoiceChips({ label, value, onChange, choices, getLabel }) {
  const chips = choices.map((choice) => ({
    label: getLabel(choice),
    isSelected: choice === value,
    onPress: () => onChange(choice === value ? null : choice),
  }));
  return <ChipGroup label={label} role="radio" chips={chips} />;
}

export function ChoiceInput({ name, ...props }) {
  const { t } = useTranslation('homes');
  return (
    <SingleChoiceChips
      {...props}
      choices={CHOICES[name]}
      getLabel={(choice) => t(`${name}.${choice}`)}
    />
  );
}

export function EnergyRatingInput({ form, ...props }) {
  // A rating from another region's scheme stays visible, so that it can be cleared.
  const ratings = new Set([...ENERGY_RATINGS[form.rules.energyRatingName], props.value]);
  return <SingleChoiceChips {...props} choices={[...ratings].filter(Boolean)} getLabel={String} />;
}

/** Null means that the features are unknown, and an empty list that there are none. */
export function FeaturesInput({ label, value, onChange }) {
  const { t } = useTranslation('homes');
  const isSelected = (feature) => Boolean(value?.includes(feature));
  const hasNone = value?.length === 0;

  function toggleFeature(toggledFeature) {
    onChange(FEATURES.filter((feature) => isSelected(feature) !== (feature === toggledFeature)));
  }

  const chips = FEATURES.map((feature) => ({
    label: t(`features.${feature}`),
    isSelected: isSelected(feature),
    onPress: () => toggleFeature(feature),
  }));
  const noneChip = {
    label: t('features.none'),
    isSelected: hasNone,
    onPress: () => onChange(hasNone ? null : []),
  };
  return <ChipGroup label={label} role="checkbox" chips={[...chips, noneChip]} />;
}

export function TypeInput({ label, value, onChange }) {
  const { t } = useTranslation('homes');
  const options = [
    { value: null, label: t('form.notSure') },
    ...HOME_TYPES.map((type) => ({ value: type, label: t(`type.${type}`) })),
  ];
  return <PickerField label={label} options={options} value={value} onChange={onChange} />;
}

export function RegionInput({ label, value, onChange }) {
  const { t } = useTranslation('homes');
  const options = REGIONS.map((region) => ({
    value: region,
    label: t(`common:regions.${region}`),
  }));
  return (
    <SelectRow
      label={label}
      hint={t('hints.region')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
