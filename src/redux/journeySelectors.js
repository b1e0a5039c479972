import { createSelector } from '@reduxjs/toolkit';

import { buildStages, getJourneyProfile, listTasks, summarizeStages } from '../lib/journey';
import { i18n } from '../locales';
import { selectRecord, selectRecords } from './records';

const selectJourneyRecord = selectRecord('journey', 'current');

const getTemplateText = (slug) => ({
  title: i18n.t(`starterTasks:${slug}.title`),
  hint: i18n.t(`starterTasks:${slug}.hint`),
});

export const selectCurrentStage = (state) => selectJourneyRecord(state)?.currentStage ?? 1;

export const selectJourneyProfile = createSelector([selectJourneyRecord], (record) =>
  getJourneyProfile(record ?? {}),
);

/** Starter and custom tasks that are not deleted: see `listTasks`. */
export const selectTasks = createSelector(
  [selectRecords('task'), selectJourneyProfile],
  (records, profile) => listTasks({ records, profile, getTemplateText }),
);

export const selectStages = createSelector([selectTasks], buildStages);

export const selectJourneySummary = createSelector([selectStages], summarizeStages);
