import { useEffect } from 'react';

import { useGetSchemesQuery } from '../api/schemes';
import { useLocalValue } from './useLocalValue';

/** Fetches the schemes and keeps a copy for offline use. `schemes` is undefined until either exists. */
export function useSchemes() {
  const { data, error, isFetching, refetch } = useGetSchemesQuery();
  const [cachedSchemes, setCachedSchemes] = useLocalValue('schemes');

  useEffect(() => {
    if (data) setCachedSchemes(data);
  }, [data, setCachedSchemes]);

  return { schemes: data ?? cachedSchemes, error: isFetching ? undefined : error, refetch };
}
