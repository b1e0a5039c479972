import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, IconButton, ListScreen, SegmentedControl, TabHeader } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useSavedHomeActions } from '../../hooks/useSavedHomeActions';
import { MIN_COMPARED_COUNT } from '../../lib/compare';
import { selectSavedHomes } from '../../redux/homeSelectors';
import { AlertsButton } from '../Alerts/AlertsButton';
import { BrowseView } from '../Browse/BrowseView';
import { SavedView } from './SavedView';
import { useCompareSelection } from './useCompareSelection';

function HomesHeader({ view, savedCount, onChangeView, onAdd }) {
  const { t } = useTranslation('homes');
  const savedLabel = t(savedCount > 0 ? 'views.savedWithCount' : 'views.saved', {
    count: savedCount,
  });
  const options = [
    { value: 'browse', label: t('views.browse') },
    { value: 'saved', label: savedLabel },
  ];
  return (
    <>
      <TabHeader title={t('title')}>
        <IconButton icon="add" label={t('add')} onPress={onAdd} />
        <AlertsButton />
      </TabHeader>
      <SegmentedControl
        options={options}
        value={view}
        onChange={onChangeView}
        style={styles.views}
      />
    </>
  );
}

function CompareButton({ selectedIds, onPress }) {
  const { t } = useTranslation('homes');
  const count = selectedIds.length;
  const canCompare = count >= MIN_COMPARED_COUNT;
  return (
    <Button
      title={t(canCompare ? 'saved.compare' : 'saved.pickMore', {
        count: canCompare ? count : MIN_COMPARED_COUNT - count,
      })}
      disabled={!canCompare}
      onPress={onPress}
    />
  );
}

export function HomesScreen({ navigation, route }) {
  const view = route.params?.view ?? 'browse';
  const savedCount = useSelector((state) => selectSavedHomes(state).length);
  const { selectedIds, toggleHome } = useCompareSelection();
  const { runWithinLimit } = useSavedHomeActions();

  const changeView = (nextView) => navigation.setParams({ view: nextView });
  const openForm = () => runWithinLimit(() => navigation.navigate('HomeForm'));
  const openComparison = () => navigation.navigate('Compare', { propertyIds: selectedIds });
  const isSavedView = view === 'saved';

  return (
    <ListScreen
      header={
        <HomesHeader
          view={view}
          savedCount={savedCount}
          onChangeView={changeView}
          onAdd={openForm}
        />
      }
      footer={
        isSavedView &&
        savedCount >= MIN_COMPARED_COUNT && (
          <CompareButton selectedIds={selectedIds} onPress={openComparison} />
        )
      }
    >
      {isSavedView ? (
        <SavedView
          selectedIds={selectedIds}
          onToggle={toggleHome}
          onBrowse={() => changeView('browse')}
          onAdd={openForm}
        />
      ) : (
        <BrowseView />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  views: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
