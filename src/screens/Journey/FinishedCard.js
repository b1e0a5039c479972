import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Column, HeroBadge, HeroCard, Illustration, Text } from '../../components/ui';
import { selectJourneySummary } from '../../redux/journeySelectors';
import { useOpenTool } from './tools';

export function FinishedCard() {
  const { t } = useTranslation('journey');
  const { taskCount } = useSelector(selectJourneySummary);
  const openTool = useOpenTool();
  return (
    <HeroCard>
      <Column gap="sm" style={styles.content}>
        <Illustration name="keys" size="medium" />
        <Text role="heading" variant="title1" color="white" align="center">
          {t('finished.title')}
        </Text>
        <Text color="heroForegroundMuted" align="center">
          {t('finished.message')}
        </Text>
        <HeroBadge
          icon="checkmark-circle"
          label={t('finished.tasksTicked', { count: taskCount })}
        />
      </Column>
      <Button
        variant="hero"
        title={t('finished.documents')}
        onPress={() => openTool('documents')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
