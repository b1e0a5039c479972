import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Column, Divider, ListItem, SelectRow, SwitchRow } from '../../components/ui';
import { REGIONS } from '../../constants/profile';
import { SPACING } from '../../constants/theme';
import { useBudgetEditor } from '../../hooks/useBudgetEditor';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { selectPartner } from '../../redux/records';

const RegionRow = memo(function RegionRow({ region }) {
  const { t } = useTranslation('money');
  const { editBudget, confirmation } = useBudgetEditor();
  return (
    <>
      <SelectRow
        label={t('region')}
        options={REGIONS.map((value) => ({ value, label: t(`common:regions.${value}`) }))}
        value={region}
        onChange={(nextRegion) => editBudget({ region: nextRegion })}
      />
      {confirmation}
    </>
  );
});

function FirstTimeRow({ form }) {
  const { t } = useTranslation('money');
  const partnerName = useSelector((state) => selectPartner(state)?.displayName);
  const { firstTimeBlocker, isFirstTimeBuyer, region } = form.budget;

  function getHint() {
    if (firstTimeBlocker) return t(`firstTime.blocked.${firstTimeBlocker}`, { name: partnerName });
    if (form.rules.firstTimeBands) return t('firstTime.hint');
    const { firstTimeIncomeMultiple: multiple } = form.rules;
    const key = multiple ? 'firstTime.higherMultiple' : 'firstTime.noRelief';
    return t(key, { multiple, region: t(`common:regions.${region}`) });
  }

  return (
    <SwitchRow
      label={t('firstTime.label')}
      hint={getHint()}
      value={isFirstTimeBuyer}
      disabled={firstTimeBlocker !== null}
      onChange={(value) => form.setValue('isFirstTimeBuyer', value)}
    />
  );
}

function SituationRow({ budget, rules }) {
  const { t } = useTranslation('money');
  const format = useMoneyFormat();
  const navigation = useNavigation();
  const facts = [
    budget.savings && t('situation.savings', { amount: format(budget.savings) }),
    budget.grossIncome && t('situation.income', { amount: format(budget.grossIncome) }),
    budget.hasHomeToSell && t(budget.salePrice ? 'situation.homeToSell' : 'situation.addSale'),
    budget.isAdditionalProperty && t('situation.additionalProperty'),
    budget.isNonResident && rules.nonResident && t('situation.nonResident'),
    budget.isNewBuild && rules.newBuildVatPct && t('situation.newBuild'),
  ].filter(Boolean);

  function openSituation() {
    Keyboard.dismiss();
    navigation.navigate('Situation');
  }

  return (
    <ListItem
      title={t('situation.title')}
      subtitle={facts.join(' · ') || t('situation.prompt')}
      onPress={openSituation}
    />
  );
}

/** The closing rows of an input card: what decides the tax, and the way to the rarer inputs. */
export function PurchaseRows({ form }) {
  return (
    <Column gap="none" style={styles.rows}>
      <Divider />
      <RegionRow region={form.budget.region} />
      <Divider />
      <FirstTimeRow form={form} />
      <Divider />
      <SituationRow budget={form.budget} rules={form.rules} />
    </Column>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: -SPACING.md },
});
