import { useTranslation } from 'react-i18next';

import { Column, OptionCard, PageTitle } from '../../components/ui';
import { BUYER_TYPES, REGIONS } from '../../constants/profile';

const VALUES_BY_STEP = {
  role: ['buyer', 'professional'],
  buyerType: BUYER_TYPES,
  region: REGIONS,
  firstPurchase: [true, false],
};

const ICONS = {
  role: { buyer: 'home-outline', professional: 'briefcase-outline' },
  buyerType: {
    first_time: 'key-outline',
    moving_up: 'trending-up-outline',
    downsizing: 'leaf-outline',
    investor: 'business-outline',
  },
  firstPurchase: { true: 'sparkles-outline', false: 'repeat-outline' },
};

const SHARED_TITLE_KEYS = { buyerType: 'common:buyerTypes', region: 'common:regions' };

function getOptionText(step, value, t) {
  const titleKey = SHARED_TITLE_KEYS[step];
  return titleKey
    ? { title: t(`${titleKey}.${value}`), subtitle: t(`${step}.${value}`) }
    : { title: t(`${step}.${value}.title`), subtitle: t(`${step}.${value}.subtitle`) };
}

export function ChoiceStep({ step, role, value, onChange }) {
  const { t } = useTranslation('onboarding');
  const title = t(`${step}.title`, { context: role });
  return (
    <>
      <PageTitle title={title} intro={t(`${step}.intro`, { context: role })} />
      <Column role="radiogroup" aria-label={title}>
        {VALUES_BY_STEP[step].map((option) => (
          <OptionCard
            key={String(option)}
            {...getOptionText(step, option, t)}
            icon={ICONS[step]?.[option] ?? 'location-outline'}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Column>
    </>
  );
}
