import { useTranslation } from 'react-i18next';

import { BudgetField, BudgetFieldRow, useBudgetForm } from '../../components/budgetForm';
import {
  Button,
  Card,
  DiscardDialog,
  Disclaimer,
  Divider,
  Header,
  ListCard,
  Screen,
  SectionHeader,
  SwitchRow,
} from '../../components/ui';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { AmountLine } from './AmountLine';
import { IncomeFields } from './IncomeFields';

function BudgetSwitch({ form, name, ...props }) {
  return (
    <SwitchRow
      value={form.budget[name]}
      onChange={(value) => form.setValue(name, value)}
      {...props}
    />
  );
}

function SaleCard({ form }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const { budget, rules, isValid } = form;
  const costsHintKey = rules.sellingFees ? 'estimatedSellingCostsHint' : 'sellingCostsHint';
  return (
    <Card>
      <BudgetFieldRow form={form} names={['salePrice', 'mortgageOwed']} />
      <BudgetField
        form={form}
        name="sellingCosts"
        defaultAmount={budget.sellingCosts}
        hint={t(`situation.${costsHintKey}`)}
      />
      <Divider />
      <AmountLine
        kind="muted"
        label={t('costs.saleProceeds')}
        amount={format(isValid ? budget.saleProceeds : null)}
      />
      <AmountLine
        label={t('situation.availableCash')}
        amount={format(isValid ? budget.availableCash : null)}
      />
    </Card>
  );
}

/** Asks only the questions that the region's tax depends on. */
function TaxQuestions({ form }) {
  const { t } = useTranslation('money');
  const renderQuestion = (name) => (
    <BudgetSwitch
      form={form}
      name={name}
      label={t(`situation.questions.${name}.label`)}
      hint={t(`situation.questions.${name}.hint`)}
    />
  );
  return (
    <ListCard>
      {renderQuestion('isAdditionalProperty')}
      {form.rules.nonResident && renderQuestion('isNonResident')}
      {form.rules.newBuildVatPct && renderQuestion('isNewBuild')}
    </ListCard>
  );
}

export function SituationScreen({ navigation }) {
  const { t } = useTranslation('money');
  const form = useBudgetForm();
  const { dialogProps } = useDiscardGuard(!form.isValid);
  return (
    <Screen
      header={<Header title={t('situation.title')} />}
      footer={
        <Button
          title={t('common:actions.done')}
          disabled={!form.isValid}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <SectionHeader title={t('situation.moneySection')} />
      <Card>
        <IncomeFields form={form} />
      </Card>
      <SectionHeader title={t('situation.sellingSection')} />
      <ListCard>
        <BudgetSwitch form={form} name="hasHomeToSell" label={t('situation.hasHomeToSell')} />
      </ListCard>
      {form.budget.hasHomeToSell && <SaleCard form={form} />}
      <SectionHeader title={t('situation.taxSection')} />
      <TaxQuestions form={form} />
      <Disclaimer>{t('situation.privacy')}</Disclaimer>
      {dialogProps && <DiscardDialog {...dialogProps} />}
    </Screen>
  );
}
