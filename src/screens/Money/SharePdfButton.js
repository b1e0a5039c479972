import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { usePdfSharing } from '../../hooks/usePdfSharing';
import { renderCostsPdf } from './renderCostsPdf';

export function SharePdfButton({ form: { budget, rules }, results: { costs, stress } }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { sharePdf, isSharing } = usePdfSharing(t('pdf.failed'));

  function shareCosts() {
    const html = renderCostsPdf({ budget, rules, costs, stress }, { t, format });
    return sharePdf({ html, name: `${t('pdf.fileName')}.pdf` });
  }

  return (
    <Button
      variant="tinted"
      icon="share-outline"
      title={t('costs.share')}
      disabled={!costs}
      isLoading={isSharing}
      onPress={shareCosts}
    />
  );
}
