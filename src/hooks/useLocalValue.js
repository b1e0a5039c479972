import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { localValueSet, selectLocalValue } from '../redux/localValuesSlice';

/** Like `useState`, for a JSON value that stays on this phone for the signed-in user. */
export function useLocalValue(key) {
  const dispatch = useDispatch();
  const value = useSelector(selectLocalValue(key));
  const setValue = useCallback(
    (nextValue) => dispatch(localValueSet({ key, value: nextValue })),
    [dispatch, key],
  );
  return [value, setValue];
}
