import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';
import { useUnreadCount } from '../../hooks/useUnreadCount';

export function ChatsButton() {
  const { t } = useTranslation('chats');
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="chatbubble-outline"
      label={count > 0 ? `${t('title')}, ${t('unread', { count })}` : t('title')}
      count={count}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
