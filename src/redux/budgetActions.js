import { editRecord } from './records';

/** Sets fields of the buyer's budget. A change of region goes through `useBudgetEditor`. */
export const updateBudget = (fields) => editRecord({ entity: 'budget', key: 'current', fields });
