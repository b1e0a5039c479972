import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSaveAlertMutation } from '../../api/alerts';
import { getErrorMessage } from '../../api/errors';
import { ListItem, Row, Switch, useToast } from '../../components/ui';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { getShortAreaName, listFilterDescriptions } from '../../lib/search';

export function AlertRow({ alert, onPress }) {
  const { t } = useTranslation('alerts');
  const showToast = useToast();
  const formatAmount = useMoneyFormat();
  const [saveAlert] = useSaveAlertMutation();
  const area = getShortAreaName(alert.area);
  const filters =
    listFilterDescriptions(alert, { t, formatAmount }).join(' · ') || t('list.anyHome');

  async function setIsActive(active) {
    const { error } = await saveAlert({ ...alert, active });
    if (error) showToast({ message: getErrorMessage(error, t) });
  }

  return (
    <Row gap="sm">
      <ListItem
        accessibilityHint={t('editor.editTitle')}
        icon={alert.active ? 'notifications-outline' : 'notifications-off-outline'}
        tone={alert.active ? 'accent' : 'neutral'}
        title={area}
        subtitle={alert.active ? filters : t('list.paused', { filters })}
        trailing={null}
        onPress={onPress}
        style={styles.summary}
      />
      <Switch label={t('list.switchLabel', { area })} value={alert.active} onChange={setIsActive} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
