import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListItem, useToast } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

export function LinksCard({ home, agentName }) {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const { links } = useServices();
  const showToast = useToast();
  if (!home.listingUrl && !home.isSaved) return null;

  function openListing() {
    links.openWebPage(home.listingUrl).catch(() => showToast({ message: t('detail.linkFailed') }));
  }

  return (
    <ListCard>
      {home.listingUrl && (
        <ListItem
          role="link"
          icon="globe-outline"
          title={t('detail.openListing')}
          subtitle={agentName}
          trailing={<Icon name="open-outline" size={18} color="outline" />}
          onPress={openListing}
        />
      )}
      {home.isSaved && (
        <ListItem
          icon="create-outline"
          title={t('detail.edit')}
          onPress={() => navigation.navigate('HomeForm', { propertyId: home.id })}
        />
      )}
    </ListCard>
  );
}
