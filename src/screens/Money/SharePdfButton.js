import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useToast } from '../../components/ui';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useServices } from '../../services/ServicesContext';
import { renderCostsPdf } from './renderCostsPdf';

export function SharePdfButton({ form: { budget, rules }, results: { costs, stress } }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { sharing } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf() {
    const html = renderCostsPdf({ budget, rules, costs, stress }, { t, format });
    setIsSharing(true);
    try {
      await sharing.sharePdf({ html, name: `${t('pdf.fileName')}.pdf` });
    } catch {
      showToast({ message: t('pdf.failed') });
    }
    setIsSharing(false);
  }

  return (
    <Button
      variant="tinted"
      icon="share-outline"
      title={t('costs.share')}
      disabled={!costs}
      isLoading={isSharing}
      onPress={sharePdf}
    />
  );
}
