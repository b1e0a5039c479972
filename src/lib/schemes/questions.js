const YES_NO = [true, false];

/**
 * The facts that the questionnaire can ask for, in the order asked. `amountFields` and
 * `isBudgetField` mark answers that are stored in the budget instead of `schemeAnswers`.
 */
export const SCHEME_QUESTIONS = [
  { fact: 'price', amountFields: ['price'] },
  { fact: 'income', amountFields: ['income', 'partnerIncome'] },
  { fact: 'isJointPurchase', options: YES_NO },
  { fact: 'hasFirstTimeBuyer', options: YES_NO },
  { fact: 'isFreshStart', options: YES_NO },
  { fact: 'isPriorityGroup', options: YES_NO },
  { fact: 'isNewBuild', options: YES_NO, isBudgetField: true },
  { fact: 'isInLondon', options: YES_NO },
  { fact: 'ownsHome', options: YES_NO },
  { fact: 'housing', options: ['private', 'council_long', 'council_short', 'other'] },
  { fact: 'ageBand', options: ['18_to_70', 'under_18', 'over_70'] },
  { fact: 'lifetimeIsa', options: ['over_year', 'under_year', 'none'] },
  { fact: 'hasHelpToBuyIsa', options: YES_NO },
  { fact: 'hasInsufficientOffers', options: YES_NO },
];

/** Returns the questions whose answers could still change one of `results`. */
export function listOpenQuestions(results) {
  const missingFacts = new Set(results.flatMap((result) => result.missingFacts));
  return SCHEME_QUESTIONS.filter(({ fact }) => missingFacts.has(fact));
}
