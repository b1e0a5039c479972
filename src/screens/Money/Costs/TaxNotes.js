import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../../components/ui';
import { SPACING } from '../../../constants/theme';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { calculateTaxNotes } from '../../../lib/money';
import { AmountLine } from '../AmountLine';

function RefundNotice({ amount, refundYears, countsSale }) {
  const { t } = useTranslation('money');
  const rule = t(refundYears ? 'tax.refund' : 'tax.possibleRefund', { amount, count: refundYears });
  const message = countsSale ? `${rule} ${t('tax.lateProceeds')}` : rule;
  return <Notice icon="return-down-back" message={message} style={styles.notice} />;
}

export function TaxNotes({ budget, rules, formatLine }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { reliefSaving, additionalTax, capStep } = calculateTaxNotes(budget, rules);
  return (
    <>
      {additionalTax && rules.additionalProperty.bands && (
        <AmountLine
          kind="detail"
          label={t('tax.includedSurcharge')}
          amount={formatLine(additionalTax)}
        />
      )}
      {reliefSaving && (
        <Notice
          tone="success"
          icon="pricetag"
          message={t('tax.reliefSaving', { amount: format(reliefSaving) })}
          style={styles.notice}
        />
      )}
      {capStep && (
        <Notice
          tone="warning"
          message={t('tax.capStep', {
            cap: format(capStep.cap),
            taxAtCap: format(capStep.taxAtCap),
            extraTax: format(capStep.extraTax),
          })}
          style={styles.notice}
        />
      )}
      {additionalTax && !budget.isInvestor && (
        <RefundNotice
          amount={formatLine(additionalTax)}
          refundYears={rules.additionalProperty.refundYears}
          countsSale={budget.saleProceeds !== null}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: SPACING.xs, paddingVertical: SPACING.sm },
});
