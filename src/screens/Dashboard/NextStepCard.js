import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Button,
  Column,
  HeroCard,
  HeroDivider,
  ProgressRing,
  Row,
  Text,
  Touchable,
} from '../../components/ui';
import { findNextTask, findUnfinishedStage, STAGE_COUNT } from '../../lib/journey';
import { selectCurrentStage, selectStages } from '../../redux/journeySelectors';

// Below this window width, the longest stage name does not fit beside the ring at display size.
const DISPLAY_SIZE_MIN_WIDTH = 360;

function StageSummary({ stage, onPress }) {
  const { t } = useTranslation('dashboard');
  const { index, doneCount, taskCount, progress } = stage;
  const nameVariant =
    useWindowDimensions().width < DISPLAY_SIZE_MIN_WIDTH ? 'title2' : 'displayWords';
  return (
    <Touchable onPress={onPress}>
      <Row gap="sm">
        <Column fill gap="none">
          <Text variant="control" weight="regular" color="heroForegroundMuted">
            {t('journey:stagePosition', { index, total: STAGE_COUNT })}
          </Text>
          <Text variant={nameVariant} color="white" numberOfLines={1} adjustsFontSizeToFit>
            {t(`common:stages.${index}`)}
          </Text>
          <Text variant="small" color="heroForegroundMuted">
            {t(`journey:stages.${index}.summary`)}
          </Text>
        </Column>
        <ProgressRing
          progress={progress}
          value={`${doneCount}/${taskCount}`}
          caption={t('hero.ringCaption')}
        />
      </Row>
    </Touchable>
  );
}

/** The hero of an unfinished journey. With no open task, the next step is a stage with no tasks. */
export function NextStepCard() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const stages = useSelector(selectStages);
  const currentStage = useSelector(selectCurrentStage);
  const nextTask = findNextTask(stages, currentStage);
  const stageIndex = nextTask?.stageIndex ?? findUnfinishedStage(stages, currentStage).index;
  const stageName = t(`common:stages.${stageIndex}`);
  return (
    <HeroCard>
      <StageSummary
        stage={stages[currentStage - 1]}
        onPress={() => navigation.navigate('Stage', { stageIndex: currentStage })}
      />
      <HeroDivider />
      <Column gap="none">
        <Text variant="small" color="heroForegroundMuted">
          {t(stageIndex === currentStage ? 'hero.upNext' : 'hero.upNextIn', { stage: stageName })}
        </Text>
        <Text variant="headline" color="white">
          {nextTask?.title ?? t('hero.addTask')}
        </Text>
      </Column>
      <Button
        variant="hero"
        trailingIcon="arrow-forward"
        title={t('hero.nextStep')}
        onPress={() => navigation.navigate('Stage', { stageIndex, taskKey: nextTask?.key })}
      />
    </HeroCard>
  );
}
