import { useTranslation } from 'react-i18next';

import { BudgetField } from '../../../components/budgetForm';
import { Button, Card, Notice, SectionHeader } from '../../../components/ui';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { isCashPurchase, PRICE_LIMITS, validateNumber } from '../../../lib/money';
import { IncomeFields } from '../IncomeFields';
import { LowDepositNotice } from '../LowDepositNotice';
import { PurchaseRows } from '../PurchaseRows';
import { ResultAndInputs } from '../ResultAndInputs';
import { LimitBars } from './LimitBars';

export function AffordBody({ form, results: { affordability }, onSelectTool }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { budget } = form;
  const price = affordability?.priceAfterCosts;

  function openCosts() {
    form.setValue('price', price);
    onSelectTool('costs');
  }

  return (
    <>
      {budget.isInvestor && !isCashPurchase(budget) && <Notice message={t('afford.investor')} />}
      <ResultAndInputs
        hasResult={affordability !== null}
        result={<LimitBars budget={budget} affordability={affordability} />}
        inputs={
          <Card>
            <IncomeFields form={form} />
          </Card>
        }
      />
      <SectionHeader title={t('afford.purchaseSection')} />
      <Card>
        <BudgetField form={form} name="depositPct" />
        <LowDepositNotice form={form} />
        <PurchaseRows form={form} />
      </Card>
      {price && !validateNumber(price, PRICE_LIMITS) && (
        <Button
          variant="tinted"
          trailingIcon="arrow-forward"
          title={t('afford.seeCosts', { amount: format(price) })}
          onPress={openCosts}
        />
      )}
    </>
  );
}
