import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ListCard, ListItem, SectionHeader, SelectRow, SwitchRow } from '../../components/ui';
import { useMoneyOptions } from '../../hooks/useMoneyFormat';
import { formatMoney } from '../../lib/money';
import { selectThemePreference, themePreferenceChanged } from '../../redux/deviceSlice';
import { editRecord } from '../../redux/records';

const THEME_PREFERENCES = ['system', 'light', 'dark'];
const CURRENCY_FORMATS = ['symbol', 'code'];
const EXAMPLE_AMOUNT = '1250';

const updatePreferences = (fields) => editRecord({ entity: 'preferences', key: 'current', fields });

function ThemeRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  return (
    <SelectRow
      icon="contrast-outline"
      label={t('theme.label')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      value={useSelector(selectThemePreference)}
      onChange={(preference) => dispatch(themePreferenceChanged(preference))}
    />
  );
}

function CurrencyFormatRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const moneyOptions = useMoneyOptions();
  return (
    <SelectRow
      icon="cash-outline"
      label={t('currencyFormat.label')}
      options={CURRENCY_FORMATS.map((currencyFormat) => ({
        value: currencyFormat,
        label: t(`currencyFormat.${currencyFormat}`),
        hint: formatMoney(EXAMPLE_AMOUNT, { ...moneyOptions, currencyFormat }),
      }))}
      value={moneyOptions.currencyFormat}
      onChange={(currencyFormat) => dispatch(updatePreferences({ currencyFormat }))}
    />
  );
}

function PenceRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const moneyOptions = useMoneyOptions();
  return (
    <SwitchRow
      icon="calculator-outline"
      label={t(`showPence.${moneyOptions.currency}`)}
      hint={t('showPence.hint', { amount: formatMoney(EXAMPLE_AMOUNT, moneyOptions) })}
      value={moneyOptions.showPence}
      onChange={(showPence) => dispatch(updatePreferences({ showPence }))}
    />
  );
}

export function PreferencesSection({ isBuyer }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('sections.app')} />
      <ListCard>
        <ListItem
          icon="notifications-outline"
          title={t('notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ThemeRow />
        {isBuyer && <CurrencyFormatRow />}
        {isBuyer && <PenceRow />}
      </ListCard>
    </>
  );
}
