import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard, ListItem } from '../../components/ui';
import { getShortAreaName } from '../../lib/search';
import { selectKnownPriorityIds } from '../../redux/searchSelectors';

/** Renders only until the quiz is taken. */
export function QuizPrompt() {
  const { t } = useTranslation('browse');
  const navigation = useNavigation();
  if (useSelector(selectKnownPriorityIds).length > 0) return null;
  return (
    <ListCard>
      <ListItem
        icon="sparkles-outline"
        title={t('quizPrompt.title')}
        subtitle={t('quizPrompt.message')}
        onPress={() => navigation.navigate('Quiz')}
      />
    </ListCard>
  );
}

export function AlertPrompt({ area, onPress }) {
  const { t } = useTranslation('browse');
  return (
    <ListCard>
      <ListItem
        icon="notifications-outline"
        title={t('createAlert')}
        subtitle={t('alertPrompt', { area: getShortAreaName(area) })}
        onPress={onPress}
      />
    </ListCard>
  );
}
