import { getProgressEdits } from '../lib/journey';
import { selectCurrentStage, selectStages } from './journeySelectors';
import { editRecord, selectRecords } from './records';

export const updateJourney = (fields) => editRecord({ entity: 'journey', key: 'current', fields });

export const updateTask = (key, fields) => editRecord({ entity: 'task', key, fields });

export const addTask =
  (fields) =>
  (dispatch, _getState, { services }) =>
    dispatch(updateTask(services.createId(), { ...fields, createdAt: new Date().toISOString() }));

/** Writes each stage's derived status, and moves the current stage when it completes or reopens. */
export const saveProgress = () => (dispatch, getState) => {
  const state = getState();
  const edits = getProgressEdits({
    stages: selectStages(state),
    stageRecords: selectRecords('stage')(state),
    currentStage: selectCurrentStage(state),
  });
  for (const edit of edits) dispatch(editRecord(edit));
};
