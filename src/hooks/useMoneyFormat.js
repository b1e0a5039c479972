import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';

import { formatMoney } from '../lib/money';
import { selectBudgetCurrency } from '../redux/budgetSelectors';
import { selectRecord } from '../redux/records';

const selectPreferences = selectRecord('preferences', 'current');

const selectMoneyOptions = createSelector(
  [
    selectBudgetCurrency,
    (state) => selectPreferences(state)?.currencyFormat ?? 'symbol',
    (state) => selectPreferences(state)?.showPence ?? false,
  ],
  (currency, currencyFormat, showPence) => ({ currency, currencyFormat, showPence }),
);

/** The budget's currency and the user's display preferences, as options of `formatMoney`. */
export function useMoneyOptions() {
  return useSelector(selectMoneyOptions);
}

/**
 * Returns `format(amount, {currency, showPence})`. Pence are shown when either the caller or the
 * user's preference asks for them.
 */
export function useMoneyFormat() {
  const options = useMoneyOptions();
  return useCallback(
    (amount, { currency = options.currency, showPence } = {}) =>
      formatMoney(amount, { ...options, currency, showPence: showPence || options.showPence }),
    [options],
  );
}
