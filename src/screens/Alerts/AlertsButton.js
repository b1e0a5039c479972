import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';
import { useAlertMatches } from './useAlertMatches';

export function AlertsButton() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const count = useAlertMatches().data?.unseenCount ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('buttonLabel', { count }) : t('title')}
      count={count}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
