import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Row } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useBudgetEditor } from '../../hooks/useBudgetEditor';
import { useSavedHomeActions } from '../../hooks/useSavedHomeActions';
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from '../../lib/compare';
import { returnToHomes } from '../../navigation/returnToHomes';
import { selectShortlist } from '../../redux/homeSelectors';

/** Compares at once when the whole shortlist fits the table; otherwise the buyer picks. */
function CompareButton({ home }) {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const shortlist = useSelector(selectShortlist);

  function openComparison() {
    if (shortlist.length < MIN_COMPARED_COUNT || shortlist.length > MAX_COMPARED_COUNT) {
      returnToHomes(navigation, { view: 'saved', selectedIds: [home.id] });
      return;
    }
    const otherIds = shortlist.map(({ id }) => id).filter((id) => id !== home.id);
    navigation.navigate('Compare', { propertyIds: [home.id, ...otherIds] });
  }

  return (
    <Button
      variant="tinted"
      title={t('detail.compare')}
      onPress={openComparison}
      style={styles.button}
    />
  );
}

export function DetailFooter({ home, listing, pricing }) {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const { saveWithinLimit } = useSavedHomeActions();
  const { editBudget, confirmation } = useBudgetEditor();

  function openInMoney() {
    const { region, isNewBuild, expectedRent } = home;
    editBudget({ price: pricing.price, region, isNewBuild, expectedRent }, () =>
      navigation.popTo('Tabs', { screen: 'Money', params: { tool: 'costs' } }),
    );
  }

  return (
    <Row gap="sm" style={styles.row}>
      {home.isSaved ? (
        <CompareButton home={home} />
      ) : (
        <Button
          variant="tinted"
          title={t('detail.save')}
          onPress={() => saveWithinLimit(listing)}
          style={styles.button}
        />
      )}
      <Button title={t('detail.openInMoney')} onPress={openInMoney} style={styles.button} />
      {confirmation}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
