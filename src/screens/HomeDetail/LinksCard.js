import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListItem } from '../../components/ui';
import { useSavedHomeActions } from '../../hooks/useSavedHomeActions';
import { useWebPageOpener } from '../../hooks/useWebPageOpener';

export function LinksCard({ home, agentName, onRemoved }) {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const openWebPage = useWebPageOpener(t('detail.linkFailed'));
  const { removeWithUndo } = useSavedHomeActions();
  if (!home.listingUrl && !home.isSaved) return null;

  function removeHome() {
    removeWithUndo(home.id);
    onRemoved();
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
          onPress={() => openWebPage(home.listingUrl)}
        />
      )}
      {home.isSaved && (
        <ListItem
          icon="create-outline"
          title={t('detail.edit')}
          onPress={() => navigation.navigate('HomeForm', { propertyId: home.id })}
        />
      )}
      {home.isSaved && (
        <ListItem
          icon="heart-dislike-outline"
          tone="danger"
          title={t('detail.remove')}
          titleColor="danger"
          trailing={null}
          onPress={removeHome}
        />
      )}
    </ListCard>
  );
}
