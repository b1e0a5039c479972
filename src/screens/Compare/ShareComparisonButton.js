import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/ui';
import { usePdfSharing } from '../../hooks/usePdfSharing';
import { renderComparisonPdf } from '../../lib/compare';

export function ShareComparisonButton({ comparison }) {
  const { t } = useTranslation('compare');
  const { sharePdf, isSharing } = usePdfSharing(t('share.failed'));

  function shareComparison() {
    const html = renderComparisonPdf(comparison, { date: format(new Date(), 'd MMMM yyyy'), t });
    sharePdf({ html, name: t('share.fileName') });
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('share.label')}
      disabled={isSharing}
      onPress={shareComparison}
    />
  );
}
