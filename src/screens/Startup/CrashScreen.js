import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components/ui';

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState illustration="offline" title={t('crash.title')} message={t('crash.message')}>
        <Button icon="refresh" title={t('actions.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
