import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { findMissingFields } from '../../lib/professionals';

/** Says whether buyers can find `profile`, and if not, why. */
export function ListingNotice({ profile }) {
  const { t } = useTranslation('professionals');
  if (profile.isListed) {
    return (
      <Notice
        tone="success"
        icon="eye-outline"
        title={t('profile.listed')}
        message={t('profile.listedDetail')}
      />
    );
  }
  const fields = findMissingFields(profile).map((name) => t(`fields.${name}`).toLowerCase());
  return (
    <Notice
      tone="warning"
      icon="eye-off-outline"
      title={t('profile.unlisted')}
      message={
        fields.length > 0
          ? t('profile.missingFields', { fields: fields.join(', ') })
          : t('profile.pendingDeletion')
      }
    />
  );
}
