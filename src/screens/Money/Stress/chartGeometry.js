// Floats are used here for positions only; every figure on the chart comes from a decimal string.
import { calculateMonthlyPayment } from '../../../lib/money';

export const CHART_HEIGHT = 196;

const PLOT_TOP = 30;
const PLOT_BOTTOM = CHART_HEIGHT - 24;
const RATE_MARGIN = 0.5;
/** A crossing further than this many points from today's rate is left off the chart. */
const MAX_CROSSING_DISTANCE = 10;
const SEGMENT_COUNT = 12;
const TARGET_TICK_COUNT = 4;
const PAYMENT_MARGIN_RATIO = 0.15;

const createScale = (domainMin, domainMax, rangeMin, rangeMax) => (value) =>
  rangeMin + ((value - domainMin) / (domainMax - domainMin)) * (rangeMax - rangeMin);

/** Returns whole numbers in [min, max], spaced by 1, 2 or 5 times a power of ten. */
function listTicks(min, max) {
  const roughStep = Math.max(1, (max - min) / TARGET_TICK_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = [1, 2, 5, 10].find((factor) => factor * magnitude >= roughStep * 0.8) * magnitude;
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

function findCrossingRate({ rows, limitCrossing }) {
  const rate = Number(limitCrossing?.ratePct);
  return rate > 0 && Math.abs(rate - Number(rows[0].ratePct)) <= MAX_CROSSING_DISTANCE
    ? rate
    : null;
}

function sampleCurve(budget, { loan, rows }, crossingRate) {
  const markedRates = [...rows.map((row) => Number(row.ratePct)), crossingRate ?? []].flat();
  const minRate = Math.max(0, Math.min(...markedRates) - RATE_MARGIN);
  const maxRate = Math.max(...markedRates) + RATE_MARGIN;
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const rate = minRate + ((maxRate - minRate) * index) / SEGMENT_COUNT;
    const payment = calculateMonthlyPayment({ ...budget, loan, ratePct: rate.toFixed(4) });
    return { rate, payment: Number(payment) };
  });
}

/** Splits the curve at the crossing. Without one, today's payment decides the side. */
function splitCurve(points, crossing, isOverLimit) {
  if (!crossing) return isOverLimit ? { below: [], above: points } : { below: points, above: [] };
  return {
    below: [...points.filter(({ x }) => x < crossing.x), crossing],
    above: [crossing, ...points.filter(({ x }) => x > crossing.x)],
  };
}

/** Returns the pixel positions of the chart's parts, for a plot from x = `left` to x = `right`. */
export function buildChartGeometry(budget, stress, { left, right }) {
  const crossingRate = findCrossingRate(stress);
  const samples = sampleCurve(budget, stress, crossingRate);
  const [first, last] = [samples[0], samples[SEGMENT_COUNT]];
  const span = Math.max(1, last.payment - first.payment);
  const minPayment = Math.max(0, first.payment - span * PAYMENT_MARGIN_RATIO);
  const maxPayment = first.payment + span;

  const scaleX = createScale(first.rate, last.rate, left, right);
  const scaleY = createScale(minPayment, maxPayment, PLOT_BOTTOM, PLOT_TOP);
  const projectPoint = (rate, payment) => ({ x: scaleX(Number(rate)), y: scaleY(Number(payment)) });
  const crossing = crossingRate && projectPoint(crossingRate, budget.monthlyLimit);
  const curvePoints = samples.map(({ rate, payment }) => projectPoint(rate, payment));

  return {
    left,
    right,
    bottom: PLOT_BOTTOM,
    crossing,
    ...splitCurve(curvePoints, crossing, stress.rows[0].isOverLimit),
    markers: stress.rows.map((row) => ({ ...row, ...projectPoint(row.ratePct, row.payment) })),
    ticks: listTicks(minPayment, maxPayment).map((value) => ({
      amount: String(value),
      y: scaleY(value),
    })),
  };
}
