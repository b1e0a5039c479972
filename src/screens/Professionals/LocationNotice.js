import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';

/** @param {{status: 'denied' | 'unavailable'}} props */
export function LocationNotice({ status }) {
  const { t } = useTranslation('professionals');
  const { links } = useServices();
  const title = t(`location.${status}`);
  useAnnouncement(title);
  const settingsAction = { title: t('common:actions.openSettings'), onPress: links.openSettings };
  return (
    <Notice
      tone="warning"
      icon="navigate-outline"
      title={title}
      message={t('location.fallback')}
      actions={status === 'denied' ? [settingsAction] : []}
    />
  );
}
