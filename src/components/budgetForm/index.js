export { BudgetField } from './BudgetField';
export { BudgetFieldRow } from './BudgetFieldRow';
export { useBudgetForm } from './useBudgetForm';
