export const DEFAULT_CURRENCY = 'GBP';
export const CURRENCY_SYMBOLS = { GBP: '£', EUR: '€' };

export const getCurrency = (regionRules) => regionRules?.currency ?? DEFAULT_CURRENCY;
