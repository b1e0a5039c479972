import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, Column, Header, PageTitle, Screen, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { PriorityPicture } from './PriorityPicture';

export function QuizResult({ priorityIds, onRetake, onShowHomes }) {
  const { t } = useTranslation('quiz');
  return (
    <Screen
      header={<Header />}
      footer={
        <>
          <Button isCompact variant="text" title={t('result.retake')} onPress={onRetake} />
          <Button title={t('result.showHomes')} onPress={onShowHomes} />
        </>
      }
    >
      <PageTitle title={t('result.title')} intro={t('result.hint')} />
      {priorityIds.map((priorityId, index) => (
        <Card key={priorityId} accessible testID="priority" style={styles.card}>
          <PriorityPicture priorityId={priorityId} style={styles.picture} />
          <Column fill gap="xs" style={styles.text}>
            <Badge
              tone={index === 0 ? 'accent' : 'neutral'}
              label={t(`result.ranks.${index + 1}`)}
            />
            <Text variant="headline">{t(`priorities.${priorityId}.title`)}</Text>
            <Text variant="small" color="foregroundMuted">
              {t(`priorities.${priorityId}.description`)}
            </Text>
          </Column>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, padding: 6 },
  picture: { width: '38%' },
  text: { alignItems: 'flex-start', paddingVertical: SPACING.sm },
});
