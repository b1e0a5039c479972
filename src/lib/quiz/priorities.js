// The server ranks Browse from the same file, so both sides order homes identically.
import definition from '../../../server/gable/properties/priorities.json';

const { priorities, rankWeights } = definition;

const OPERATORS = {
  contains: (actual, expected) => actual.includes(expected),
  eq: (actual, expected) => actual === expected,
  gte: (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
};

export const PRIORITY_IDS = Object.keys(priorities);

export const TOP_PRIORITY_COUNT = rankWeights.length;

/** Returns the stored ids that this version of the app defines; accepts null and undefined. */
export function filterKnownPriorities(priorityIds) {
  return (priorityIds ?? []).filter((priorityId) => PRIORITY_IDS.includes(priorityId));
}

export function getPriorityField(priorityId) {
  return priorities[priorityId].field;
}

/** Returns whether `home` meets the priority, or null when the field that decides it is unset. */
export function evaluatePriority(home, priorityId) {
  const { field, operator, value } = priorities[priorityId];
  const actual = home[field] ?? null;
  return actual === null ? null : OPERATORS[operator](actual, value);
}

export function listMetPriorities(home, priorityIds) {
  return filterKnownPriorities(priorityIds).filter((id) => evaluatePriority(home, id));
}

/**
 * Sums the rank weights of the priorities that `home` meets. Any two weights exceed any one, so
 * the number of priorities met decides first and their rank second.
 */
export function calculateMatchScore(home, priorityIds) {
  return filterKnownPriorities(priorityIds).reduce(
    (score, id, rank) => (evaluatePriority(home, id) ? score + rankWeights[rank] : score),
    0,
  );
}

/** Returns a copy of `homes`, best match first. Equal scores keep their input order. */
export function rankHomes(homes, priorityIds) {
  return homes
    .map((home) => ({ home, score: calculateMatchScore(home, priorityIds) }))
    .sort((first, second) => second.score - first.score)
    .map(({ home }) => home);
}
