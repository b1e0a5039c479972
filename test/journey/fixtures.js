import { buildStages, getJourneyProfile, listTasks } from '../../src/lib/journey';
import starterTaskText from '../../src/locales/en/starterTasks.json';

export function listJourneyTasks(journey = {}, records = {}) {
  const profile = getJourneyProfile({
    region: 'england',
    buyerType: 'first_time',
    firstPurchase: true,
    ...journey,
  });
  return listTasks({ records, profile, getTemplateText: (slug) => starterTaskText[slug] });
}

export function buildTask(fields = {}) {
  return {
    key: 'task-1',
    stageIndex: 1,
    title: 'Call the bank',
    done: false,
    dueAt: null,
    remindAt: null,
    ...fields,
  };
}

/** Builds stages from one string per stage, in which `x` is a done task and `-` an open one. */
export function parseStages(...patterns) {
  const tasks = patterns.flatMap((pattern, offset) =>
    [...pattern].map((symbol, position) =>
      buildTask({
        key: `${offset + 1}.${position + 1}`,
        stageIndex: offset + 1,
        done: symbol === 'x',
      }),
    ),
  );
  return buildStages(tasks);
}

/** Returns the records that set `fields` on each default starter task that `predicate` accepts. */
export function buildStarterRecords(predicate, fields) {
  return Object.fromEntries(
    listJourneyTasks()
      .filter(predicate)
      .map(({ key }) => [key, fields]),
  );
}
