import { formatPercent } from '../../lib/money';

const RATE_DIGITS = 4;

export const formatRate = (ratePct) => formatPercent(ratePct, RATE_DIGITS);

export const describeRateRise = (risePoints, t) =>
  risePoints === 0 ? t('stress.today') : t('stress.riseLabel', { count: risePoints });

export const describeMortgage = (budget, loan, { t, format }) =>
  t(budget.isInterestOnly ? 'stress.interestOnlyTerms' : 'stress.terms', {
    loan: format(loan),
    rate: formatRate(budget.ratePct),
    count: budget.termYears,
  });
