import { createSlice } from '@reduxjs/toolkit';

import { regionsApi } from '../api/regions';
import { sessionEnded, sessionStarted } from './sessionSlice';

const REGION_RULES_KEY = 'regionRules';

/** JSON values that stay on this phone for one user, such as drafts and cached reference data. */
export const localValuesSlice = createSlice({
  name: 'localValues',
  initialState: {},
  reducers: {
    /** A null or undefined `value` deletes the key. */
    localValueSet(values, { payload: { key, value } }) {
      if (value === null || value === undefined) delete values[key];
      else values[key] = value;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_values, { payload }) => payload.localValues)
      .addCase(sessionEnded, () => ({}))
      .addMatcher(regionsApi.endpoints.getRegionRules.matchFulfilled, (values, { payload }) => {
        values[REGION_RULES_KEY] = payload;
      });
  },
});

export const { localValueSet } = localValuesSlice.actions;

export const selectLocalValue = (key) => (state) => state.localValues[key];

/** `RegionRules` by region name. Always present while a buyer's tabs are shown. */
export const selectRegionRules = selectLocalValue(REGION_RULES_KEY);
