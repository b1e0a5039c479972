import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SyncNotices } from '../../components/SyncNotices';
import { Disclaimer, Header, IconButton, Notice, Screen, SectionHeader } from '../../components/ui';
import { STAGE_COUNT } from '../../lib/journey';
import { selectCurrentStage, selectStages, selectTasks } from '../../redux/journeySelectors';
import { Checklist } from './Checklist';
import { StageActions } from './StageActions';
import { StageExplainer, StageHeading } from './StageIntro';
import { TaskSheet } from './TaskSheet';

/** `route.params.taskKey` opens that task's sheet, and takes precedence over `stageIndex`. */
export function StageScreen({ navigation, route }) {
  const { t } = useTranslation('journey');
  const { stageIndex, taskKey } = route.params ?? {};
  const stages = useSelector(selectStages);
  const currentStage = useSelector(selectCurrentStage);
  const openTask = useSelector(selectTasks).find(({ key }) => key === taskKey);
  const [isAdding, setIsAdding] = useState(false);
  const stage = stages[(openTask?.stageIndex ?? stageIndex) - 1] ?? stages[currentStage - 1];
  const showTask = (key) => navigation.setParams({ stageIndex: stage.index, taskKey: key });

  return (
    <Screen
      key={stage.index}
      header={
        <Header title={t('stagePosition', { index: stage.index, total: STAGE_COUNT })}>
          <IconButton
            icon="folder-open-outline"
            label={t('stage.documents')}
            onPress={() => navigation.navigate('Documents', { stageIndex: stage.index })}
          />
        </Header>
      }
    >
      <StageHeading stage={stage} />
      <SyncNotices filter={({ entity }) => entity === 'task'} />
      {taskKey && !openTask && <Notice message={t('task.missing')} />}
      <StageExplainer stageIndex={stage.index} isCurrent={stage.index === currentStage} />
      <SectionHeader title={t('stage.checklist')} />
      <Checklist tasks={stage.tasks} onOpenTask={showTask} onAddTask={() => setIsAdding(true)} />
      <StageActions stage={stage} />
      <Disclaimer>{t('stage.disclaimer')}</Disclaimer>
      {isAdding ? (
        <TaskSheet stageIndex={stage.index} onClose={() => setIsAdding(false)} />
      ) : (
        openTask && (
          <TaskSheet key={openTask.key} task={openTask} onClose={() => showTask(undefined)} />
        )
      )}
    </Screen>
  );
}
