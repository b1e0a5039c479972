import { PRIORITY_IDS, TOP_PRIORITY_COUNT } from './priorities';

const OPTION_COUNT = 4;

// Invariant: every priority is offered exactly three times, so vote counts are comparable and
// any complete set of answers names at least three priorities.
const FIXED_QUESTIONS = [
  { id: 'weekend', priorityIds: ['garden', 'space', 'character', 'commute'] },
  { id: 'weekday', priorityIds: ['schools', 'home_office', 'parking', 'quiet'] },
  { id: 'relief', priorityIds: ['low_bills', 'low_upkeep', 'step_free', 'quick_move'] },
  { id: 'matters', priorityIds: ['character', 'low_upkeep', 'commute', 'quiet'] },
  { id: 'extra', priorityIds: ['space', 'parking', 'low_bills', 'quick_move'] },
  { id: 'future', priorityIds: ['schools', 'garden', 'step_free', 'home_office'] },
  { id: 'viewing', priorityIds: ['character', 'home_office', 'low_bills', 'garden'] },
  { id: 'dealbreaker', priorityIds: ['commute', 'parking', 'step_free', 'schools'] },
  { id: 'advert', priorityIds: ['space', 'quiet', 'low_upkeep', 'quick_move'] },
];

export const FINAL_QUESTION_ID = 'final';

/** Orders every priority by vote count, then by its earliest vote. */
function sortByVotes(votes) {
  const countVotes = (priorityId) => votes.filter((vote) => vote === priorityId).length;
  return [...new Set([...votes, ...PRIORITY_IDS])].sort(
    (first, second) => countVotes(second) - countVotes(first),
  );
}

function sortByFixedAnswers(answers) {
  return sortByVotes(FIXED_QUESTIONS.map(({ id }) => answers[id]).filter(Boolean));
}

/**
 * Returns the questions as `{id, priorityIds}`. `answers` maps a question id to a priority id.
 * The final question offers the four priorities that lead after the fixed ones.
 */
export function listQuestions(answers) {
  const leadingIds = sortByFixedAnswers(answers).slice(0, OPTION_COUNT);
  return [...FIXED_QUESTIONS, { id: FINAL_QUESTION_ID, priorityIds: leadingIds }];
}

/** Returns the top priority ids for complete `answers`: the final answer, then the most voted. */
export function calculateTopPriorities(answers) {
  const rankedIds = new Set([answers[FINAL_QUESTION_ID], ...sortByFixedAnswers(answers)]);
  return [...rankedIds].slice(0, TOP_PRIORITY_COUNT);
}
