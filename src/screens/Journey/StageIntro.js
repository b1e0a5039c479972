import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Column, Illustration, ProgressBar, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { selectJourneyProfile } from '../../redux/journeySelectors';

const MORTGAGE_STAGE_INDEX = 2;

const ILLUSTRATIONS = {
  1: 'scenarios',
  2: 'chats',
  3: 'homes',
  4: 'documents',
  5: 'homes',
  6: 'documents',
  7: 'keys',
};

export function StageHeading({ stage }) {
  const { t } = useTranslation('journey');
  const { index, doneCount, taskCount, progress } = stage;
  return (
    <Row gap="lg" style={styles.heading}>
      <Column fill gap="xs">
        <Text role="heading" variant="title1">
          {t(`common:stages.${index}`)}
        </Text>
        <Text variant="small" color="foregroundMuted">
          {taskCount === 0
            ? t('stage.noTasks')
            : t('stage.tasksDone', { doneCount, count: taskCount })}
        </Text>
        <ProgressBar isOutsideCard progress={progress} style={styles.bar} />
      </Column>
      <Illustration name={ILLUSTRATIONS[index]} size="small" />
    </Row>
  );
}

export function StageExplainer({ stageIndex, isCurrent }) {
  const { t } = useTranslation('journey');
  const profile = useSelector(selectJourneyProfile);
  const isCashStage = profile.isCashPurchase && stageIndex === MORTGAGE_STAGE_INDEX;
  const textKey = `stages.${stageIndex}.${isCashStage ? 'cashExplainer' : 'explainer'}`;
  return (
    <Card style={styles.explainer}>
      <Text role="heading" variant="headline">
        {t(isCurrent ? 'stage.explainerTitle' : 'stage.explainerTitleOther')}
      </Text>
      <Text color="foregroundMuted">{t(textKey, { context: profile.region })}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
  bar: { marginTop: SPACING.sm },
  explainer: { gap: SPACING.sm },
});
