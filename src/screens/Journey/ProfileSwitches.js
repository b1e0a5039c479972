import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Disclaimer, ListCard, SectionHeader, SwitchRow } from '../../components/ui';
import { updateJourney } from '../../redux/journeyActions';
import { selectJourneyProfile } from '../../redux/journeySelectors';

const SWITCHES = [
  { field: 'isSelling', icon: 'swap-horizontal-outline' },
  { field: 'isCashPurchase', icon: 'cash-outline' },
];

/** The journey-owned settings that select starter tasks. */
export function ProfileSwitches() {
  const { t } = useTranslation('journey');
  const dispatch = useDispatch();
  const profile = useSelector(selectJourneyProfile);
  return (
    <>
      <SectionHeader title={t('tailor.title')} />
      <ListCard>
        {SWITCHES.map(({ field, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            label={t(`tailor.${field}`)}
            value={profile[field]}
            onChange={(value) => dispatch(updateJourney({ [field]: value }))}
          />
        ))}
      </ListCard>
      <Disclaimer>{t('tailor.hint')}</Disclaimer>
    </>
  );
}
