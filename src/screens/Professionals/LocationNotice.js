import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';

/** @param {{status: 'denied' | 'unavailable'}} props */
export function LocationNotice({ status }) {
  const { t } = useTranslation('professionals');
  const { links } = useServices();
  const title = t(`location.${status}`);
  useAnnouncement(title);
  return (
    <Notice tone="warning" icon="navigate-outline" title={title} message={t('location.fallback')}>
      {status === 'denied' && (
        <Button
          isCompact
          variant="tinted"
          title={t('common:actions.openSettings')}
          onPress={links.openSettings}
          style={styles.button}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: SPACING.sm },
});
