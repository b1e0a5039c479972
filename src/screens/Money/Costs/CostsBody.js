import { useTranslation } from 'react-i18next';

import { BudgetField, BudgetFieldRow } from '../../../components/budgetForm';
import { Card, SectionHeader } from '../../../components/ui';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { Deferred } from '../Deferred';
import { createBreakdownFormat } from '../describeCosts';
import { LowDepositNotice } from '../LowDepositNotice';
import { PurchaseRows } from '../PurchaseRows';
import { CostBreakdown } from './CostBreakdown';
import { DepositInput } from './DepositInput';
import { PaymentTimeline } from './PaymentTimeline';
import { RulesSource } from './RulesSource';

function FeesSection({ form }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { budget, rules, isValid } = form;
  const hints = [
    t('costs.feesHint'),
    rules.defaultFees?.surveyFee === '0' &&
      t('costs.sellerSurveyHint', { region: t(`common:regions.${budget.region}`) }),
  ];
  return (
    <>
      <SectionHeader
        title={t('costs.fees')}
        detail={isValid && t('costs.feesTotal', { amount: format(budget.totalFees) })}
      />
      <Card>
        <BudgetFieldRow
          form={form}
          names={['legalFee', 'surveyFee', 'movingCost']}
          hint={hints.filter(Boolean).join(' ')}
        />
        <BudgetField
          form={form}
          name="otherCosts"
          defaultAmount="0"
          hint={t('costs.otherCostsHint')}
        />
      </Card>
    </>
  );
}

export function CostsBody({ form, results: { costs } }) {
  const format = useMoneyFormat();
  const { budget, rules } = form;
  const breakdownProps = costs && {
    budget,
    rules,
    costs,
    formatLine: createBreakdownFormat(format, budget, costs),
  };
  return (
    <>
      <Card>
        <BudgetField form={form} name="price" />
        <DepositInput form={form} costs={costs} />
        <LowDepositNotice form={form} />
        <PurchaseRows form={form} />
      </Card>
      <FeesSection form={form} />
      <Deferred>
        {costs && <CostBreakdown {...breakdownProps} />}
        {costs && <PaymentTimeline {...breakdownProps} />}
      </Deferred>
      <RulesSource rules={rules} />
    </>
  );
}
