import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Header, IconButton, ListScreen } from '../../components/ui';
import { ThreadList } from './ThreadList';

export function ChatsScreen({ navigation }) {
  const { t } = useTranslation('chats');
  const openDirectory = () => navigation.navigate('Professionals');
  return (
    <ListScreen
      header={
        <Header title={t('title')}>
          <IconButton icon="create-outline" label={t('list.newChat')} onPress={openDirectory} />
        </Header>
      }
    >
      <ThreadList
        emptyState={
          <EmptyState illustration="chats" title={t('list.empty')} message={t('list.emptyAdvice')}>
            <Button title={t('list.findProfessional')} onPress={openDirectory} />
          </EmptyState>
        }
      />
    </ListScreen>
  );
}
