import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Notice, useToast } from '../../components/ui';
import { findUnfinishedStage } from '../../lib/journey';
import { updateJourney } from '../../redux/journeyActions';
import {
  selectCurrentStage,
  selectJourneySummary,
  selectStages,
} from '../../redux/journeySelectors';
import { FinishedCard } from './FinishedCard';

function StageDoneNotice({ stage, nextStage, onContinue }) {
  const { t } = useTranslation('journey');
  const nextName = t(`common:stages.${nextStage.index}`);
  return (
    <>
      <Notice
        tone="success"
        title={t('stage.doneTitle', { name: t(`common:stages.${stage.index}`) })}
      />
      <Button
        trailingIcon="arrow-forward"
        title={t('stage.goTo', { name: nextName })}
        onPress={onContinue}
      />
    </>
  );
}

/** What follows the checklist: the way on from a done stage, or a manual change of stage. */
export function StageActions({ stage }) {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const stages = useSelector(selectStages);
  const currentStage = useSelector(selectCurrentStage);
  const { isFinished } = useSelector(selectJourneySummary);
  const showStage = (stageIndex) => navigation.setParams({ stageIndex, taskKey: undefined });

  function moveToStage(stageIndex) {
    dispatch(updateJourney({ currentStage: stageIndex }));
    showStage(stageIndex);
    showToast({ message: t('stage.movedTo', { name: t(`common:stages.${stageIndex}`) }) });
  }

  if (isFinished) return <FinishedCard />;
  if (stage.status === 'done') {
    const nextStage = findUnfinishedStage(stages, currentStage);
    const goToStage = nextStage.index === currentStage ? showStage : moveToStage;
    return (
      <StageDoneNotice
        stage={stage}
        nextStage={nextStage}
        onContinue={() => goToStage(nextStage.index)}
      />
    );
  }
  if (stage.index !== currentStage) {
    return (
      <Button
        variant="tinted"
        title={t('stage.makeCurrent')}
        onPress={() => moveToStage(stage.index)}
      />
    );
  }
  const laterStage = stages.slice(stage.index).find(({ status }) => status !== 'done');
  if (!laterStage) return null;
  return (
    <Button
      variant="tinted"
      title={t('stage.moveOn', { name: t(`common:stages.${laterStage.index}`) })}
      onPress={() => moveToStage(laterStage.index)}
    />
  );
}
