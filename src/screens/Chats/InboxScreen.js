import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListScreen, TabHeader } from '../../components/ui';
import { ThreadList } from './ThreadList';

export function InboxScreen({ navigation }) {
  const { t } = useTranslation('chats');
  return (
    <ListScreen header={<TabHeader title={t('common:tabs.Inbox')} />}>
      <ThreadList
        emptyState={
          <EmptyState
            illustration="chats"
            title={t('inbox.empty')}
            message={t('inbox.emptyAdvice')}
          >
            <Button
              variant="tinted"
              title={t('inbox.viewProfile')}
              onPress={() => navigation.navigate('Profile')}
            />
          </EmptyState>
        }
      />
    </ListScreen>
  );
}
