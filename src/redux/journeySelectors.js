import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { buildStages, getJourneyProfile, listTasks, summarizeStages } from '../lib/journey';
import { i18n } from '../locales';
import { selectRecord, selectRecords } from './records';

const selectJourneyRecord = selectRecord('journey', 'current');

const getTemplateText = (slug) => ({
  title: i18n.t(`starterTasks:${slug}.title`),
  hint: i18n.t(`starterTasks:${slug}.hint`),
});

export const selectCurrentStage = (state) => selectJourneyRecord(state)?.currentStage ?? 1;

// The equality check keeps the task list's identity when only `currentStage` changes.
export const selectJourneyProfile = createSelector(
  [selectJourneyRecord],
  (record) => getJourneyProfile(record ?? {}),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Starter and custom tasks that are not deleted: see `listTasks`. */
export const selectTasks = createSelector(
  [selectRecords('task'), selectJourneyProfile],
  (records, profile) => listTasks({ records, profile, getTemplateText }),
);

export const selectStages = createSelector([selectTasks], buildStages);

export const selectJourneySummary = createSelector([selectStages], summarizeStages);
