import { format } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, useToast } from '../../components/ui';
import { renderComparisonPdf } from '../../lib/compare';
import { useServices } from '../../services/ServicesContext';

export function ShareComparisonButton({ comparison }) {
  const { t } = useTranslation('compare');
  const { sharing } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareComparison() {
    const html = renderComparisonPdf(comparison, { date: format(new Date(), 'd MMMM yyyy'), t });
    setIsSharing(true);
    try {
      await sharing.sharePdf({ html, name: t('share.fileName') });
    } catch {
      showToast({ message: t('share.failed') });
    } finally {
      setIsSharing(false);
    }
  }

  return <IconButton icon="share-outline" label={t('share.label')} disabled={isSharing} onPress={shareComparison} />;
}
