import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

/** Replaces a skeleton when a request fails. `error` is an `ApiError`. */
export function LoadError({ title, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Card role="alert">
      <EmptyState
        isCompact
        illustration="offline"
        title={title}
        message={getErrorMessage(error, t)}
      >
        <Button isCompact icon="refresh" title={t('actions.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}
