export const STAGE_COUNT = 7;

function getStageStatus(doneCount, taskCount) {
  if (doneCount === 0) return 'not_started';
  return doneCount === taskCount ? 'done' : 'in_progress';
}

/** Groups `tasks` into the seven stages. `index` is 1-based; a stage with no tasks is not done. */
export function buildStages(tasks) {
  return Array.from({ length: STAGE_COUNT }, (_, offset) => {
    const index = offset + 1;
    const stageTasks = tasks.filter((task) => task.stageIndex === index);
    const doneCount = stageTasks.filter((task) => task.done).length;
    const taskCount = stageTasks.length;
    const status = getStageStatus(doneCount, taskCount);
    const progress = taskCount === 0 ? 0 : doneCount / taskCount;
    return { index, tasks: stageTasks, doneCount, taskCount, progress, status };
  });
}

export function summarizeStages(stages) {
  const tasks = stages.flatMap((stage) => stage.tasks);
  const doneTaskCount = tasks.filter((task) => task.done).length;
  const doneStageCount = stages.filter((stage) => stage.status === 'done').length;
  return {
    taskCount: tasks.length,
    doneTaskCount,
    doneStageCount,
    // Rounded down, so that 100 means that no task is open.
    donePercent: tasks.length === 0 ? 0 : Math.floor((100 * doneTaskCount) / tasks.length),
    isFinished: doneStageCount === STAGE_COUNT,
  };
}

function rotateStages(stages, startIndex) {
  return [...stages.slice(startIndex - 1), ...stages.slice(0, startIndex - 1)];
}

/** Returns the first stage that is not done, from `startIndex` and wrapping around, or null. */
export function findUnfinishedStage(stages, startIndex) {
  return rotateStages(stages, startIndex).find((stage) => stage.status !== 'done') ?? null;
}

/** Returns the first open task, from `currentStage` and wrapping around, or null. */
export function findNextTask(stages, currentStage) {
  const tasks = rotateStages(stages, currentStage).flatMap((stage) => stage.tasks);
  return tasks.find((task) => !task.done) ?? null;
}

/**
 * Only a status transition moves the current stage, so a manual choice is otherwise kept.
 * A reopened stage becomes current if the current stage is done, or is its unstarted successor:
 * this reverts the advance caused by an accidental tick.
 */
function resolveCurrentStage({ stages, transitions, currentStage }) {
  const { status } = stages[currentStage - 1];
  if (status === 'done' && transitions.some(({ index }) => index === currentStage)) {
    return findUnfinishedStage(stages, currentStage)?.index ?? currentStage;
  }
  const reopened = transitions.find(({ previousStatus }) => previousStatus === 'done');
  if (!reopened) return currentStage;
  const isRevert = status === 'not_started' && reopened.index === currentStage - 1;
  return isRevert || status === 'done' ? reopened.index : currentStage;
}

/** Returns the edits that bring the synced `stage` records and `currentStage` up to `stages`. */
export function getProgressEdits({ stages, stageRecords, currentStage }) {
  const transitions = stages
    .map(({ index, status }) => ({
      index,
      status,
      previousStatus: stageRecords[index]?.status ?? 'not_started',
    }))
    .filter(({ status, previousStatus }) => status !== previousStatus);
  const edits = transitions.map(({ index, status }) => ({
    entity: 'stage',
    key: String(index),
    fields: { status },
  }));
  const resolvedStage = resolveCurrentStage({ stages, transitions, currentStage });
  if (resolvedStage === currentStage) return edits;
  return [...edits, { entity: 'journey', key: 'current', fields: { currentStage: resolvedStage } }];
}
