export {
  assessBudget,
  calculateAffordability,
  classifyPrice,
  listMissingInputs,
} from './affordability';
export * from './arithmetic';
export * from './budget';
export { calculateCosts, calculateShortfallBeforeSale } from './costs';
export { getCurrency } from './currency';
export { calculateDeposit, calculateDepositPct, isCashPurchase } from './deposit';
export * from './format';
export { createHomePricer } from './homePricing';
export * from './limits';
export { calculateMonthlyPayment } from './mortgage';
export * from './parse';
export { buildPaymentTimeline } from './paymentTimeline';
export { calculateResults } from './results';
export * from './scenario';
export { calculateGrossYield, calculateStress, MAX_RATE_RISE, RATE_RISES } from './stress';
export { calculateTaxNotes } from './taxNotes';
export { calculateTransferTax } from './transferTax';
