// The text of a cost breakdown, shared by the Costs tool and its PDF.
import { format as formatDate } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { FEE_FIELDS, formatPercent, hasPence, isPositive } from '../../lib/money';

export const getTaxName = (rules, t) => rules.taxShortName ?? t('tax.name');

/** Returns a formatter that shows pence on every line when any line of `costs` has them. */
export function createBreakdownFormat(format, budget, costs) {
  const { deposit, tax, cashBalance } = costs;
  const taxLines = [...tax.bands, ...tax.surcharges].map((line) => line.tax);
  const fees = FEE_FIELDS.map((name) => budget[name]);
  const showPence = [deposit, tax.total, cashBalance ?? '0', ...taxLines, ...fees].some(hasPence);
  return (amount) => format(amount, { showPence });
}

function describeTaxLines(tax, { t, format }) {
  const bandLines = tax.bands.map((band, index) => ({
    label: t(index === 0 ? 'tax.firstBand' : 'tax.nextBand', {
      percent: formatPercent(band.ratePct),
      amount: format(band.taxableAmount, { showPence: hasPence(band.taxableAmount) }),
    }),
    amount: band.tax,
  }));
  const surchargeLines = tax.surcharges.map((surcharge) => ({
    label: t(`tax.surcharge.${surcharge.kind}`, { percent: formatPercent(surcharge.ratePct) }),
    amount: surcharge.tax,
  }));
  return [...bandLines, ...surchargeLines];
}

function describeTaxBasis({ tax }, { t, format }) {
  return [
    t(`tax.schedule.${tax.schedule}`),
    tax.excludesVat && t('tax.excludesVat', { amount: format(tax.taxablePrice) }),
    tax.isRounded && t('tax.rounded'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the deposit, the tax and the fees as `{label, amount, lines, note}`. */
export function describeCosts({ budget, rules, costs }, textContext) {
  const { t } = textContext;
  return {
    deposit: {
      label: t('costs.depositWithPct', { percent: formatPercent(budget.depositPct) }),
      amount: costs.deposit,
      lines: [],
    },
    tax: {
      label: getTaxName(rules, t),
      amount: costs.tax.total,
      lines: describeTaxLines(costs.tax, textContext),
      note: describeTaxBasis(costs, textContext),
    },
    fees: {
      label: t('costs.fees'),
      amount: costs.totalFees,
      lines: FEE_FIELDS.filter((name) => isPositive(budget[name])).map((name) => ({
        label: t(`fields.${name}.label`),
        amount: budget[name],
      })),
    },
  };
}

export function describeTimelineStep(step, timeline, { rules, t }) {
  const hasContractDeposit = timeline.some(({ items }) => items.includes('contractDeposit'));
  const getItemName = (item) => {
    if (item === 'tax') return getTaxName(rules, t);
    const isWholeDeposit = item === 'remainingDeposit' && !hasContractDeposit;
    return t(`timeline.items.${isWholeDeposit ? 'contractDeposit' : item}`);
  };
  return {
    title: t(`timeline.events.${step.event}`),
    detail: step.items.map(getItemName).join(' · '),
  };
}

/** Says when the rules were checked and what they leave out. */
export function describeRules({ checkedOn, taxName }, t) {
  const date = checkedOn && formatDate(parseISO(checkedOn), 'd MMMM yyyy');
  return [date && t('tax.checkedOn', { taxName, date }), t('costs.scope')]
    .filter(Boolean)
    .join(' ');
}
