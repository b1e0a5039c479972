import { useTranslation } from 'react-i18next';

import { ListSkeleton, LoadError } from '../../components/ui';
import { useSchemes } from '../../hooks/useSchemes';
import { SchemeResults } from './SchemeResults';

/** The content of the Money tab's Schemes tool; the tab supplies the header and scroll view. */
export function SchemesTool() {
  const { t } = useTranslation('schemes');
  const { schemes, error, refetch } = useSchemes();
  if (schemes) return <SchemeResults schemes={schemes} />;
  return error ? (
    <LoadError title={t('loadError')} error={error} onRetry={refetch} />
  ) : (
    <ListSkeleton />
  );
}
