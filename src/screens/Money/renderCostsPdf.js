// The PDF is for sharing, so it holds nothing from which income or savings could be derived.
import { format as formatDate } from 'date-fns/format';

import { buildPaymentTimeline } from '../../lib/money';
import { renderPdfPage } from '../../lib/pdf';
import {
  createBreakdownFormat,
  describeCosts,
  describeRules,
  describeTimelineStep,
} from './describeCosts';
import { describeMortgage, describeRateRise, formatRate } from './describeMortgage';

function buildCostsSection(purchase, textContext, formatLine) {
  const { t } = textContext;
  const groups = describeCosts(purchase, textContext);
  const buildRow = ({ label, amount }, isTotal) => ({
    label,
    isTotal,
    cells: [{ text: formatLine(amount) }],
  });
  return {
    title: t('costs.lineByLine'),
    rows: [
      ...Object.values(groups).flatMap((group) => [
        buildRow(group, true),
        ...group.lines.map((line) => buildRow(line, false)),
      ]),
      buildRow({ label: t('costs.totalCash'), amount: purchase.costs.totalCash }, true),
    ],
    note: `${groups.tax.note} ${describeRules(purchase.rules, t)}`,
  };
}

function buildTimelineSection({ budget, rules, costs }, { t }, formatLine) {
  const timeline = buildPaymentTimeline(budget, costs, rules);
  return {
    title: t('timeline.title'),
    rows: timeline.map((step) => {
      const { title, detail } = describeTimelineStep(step, timeline, { rules, t });
      return { label: `${title}: ${detail}`, cells: [{ text: formatLine(step.amount) }] };
    }),
  };
}

function buildStressSection({ budget, stress }, textContext) {
  const { t, format } = textContext;
  const title = t('stress.title');
  if (stress.rows.length === 0) return { title, note: t('stress.noMortgage') };
  const formatPayment = (amount) => ({ text: format(amount, { showPence: true }) });
  return {
    title,
    columns: ['rate', 'payment', 'increase'].map((name) => ({ text: t(`pdf.${name}`) })),
    rows: stress.rows.map((row) => ({
      label: describeRateRise(row.risePoints, t),
      cells: [
        { text: formatRate(row.ratePct) },
        formatPayment(row.payment),
        formatPayment(row.risePoints === 0 ? null : row.increase),
      ],
    })),
    note: describeMortgage(budget, stress.loan, textContext),
  };
}

/** @param {{budget: object, rules: object, costs: object, stress: object}} purchase */
export function renderCostsPdf(purchase, textContext) {
  const { t, format } = textContext;
  const { budget, costs } = purchase;
  const formatLine = createBreakdownFormat(format, budget, { ...costs, cashBalance: null });
  return renderPdfPage({
    title: t('pdf.title'),
    subtitle: t('pdf.subtitle', {
      price: formatLine(costs.price),
      region: t(`common:regions.${budget.region}`),
      date: formatDate(new Date(), 'd MMMM yyyy'),
    }),
    sections: [
      buildCostsSection(purchase, textContext, formatLine),
      buildTimelineSection(purchase, textContext, formatLine),
      buildStressSection(purchase, textContext),
    ],
    disclaimer: t('common:disclaimer'),
  });
}
