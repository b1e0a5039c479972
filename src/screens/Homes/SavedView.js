import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SavedHomeCard } from '../../components/SavedHomeCard';
import { SyncNotices } from '../../components/SyncNotices';
import {
  Avatar,
  Button,
  Column,
  EmptyState,
  Row,
  Text,
  useListContentStyle,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { MIN_COMPARED_COUNT } from '../../lib/compare';
import { selectPriorityIds, selectRaters, selectShortlist } from '../../redux/homeSelectors';

const HOME_ENTITIES = ['property', 'savedHome', 'rating', 'photo'];
// In screen heights. The default of 21 keeps about 100 cards mounted.
const LIST_WINDOW_SIZE = 7;
const INITIAL_CARD_COUNT = 6;

const isHomeMutation = ({ entity }) => HOME_ENTITIES.includes(entity);

function ShortlistHeading({ canCompare }) {
  const { t } = useTranslation('homes');
  const raters = useSelector(selectRaters);
  const hasPriorities = useSelector(selectPriorityIds)?.length > 0;
  const isShared = raters.length > 1;
  const pickHintKey = hasPriorities ? 'saved.rankedPickHint' : 'saved.pickHint';
  return (
    <Row style={styles.heading}>
      <Column fill gap="none">
        <Text role="heading" variant="headline">
          {t(isShared ? 'saved.sharedTitle' : 'saved.ownTitle')}
        </Text>
        <Text variant="small" color="foregroundMuted">
          {t(canCompare ? pickHintKey : 'saved.saveMoreHint')}
        </Text>
      </Column>
      {isShared && (
        <Row gap="xs">
          {raters.map(({ id, displayName, tone }) => (
            <Avatar key={id} name={displayName} tone={tone} size="small" />
          ))}
        </Row>
      )}
    </Row>
  );
}

function EmptyShortlist({ onBrowse, onAdd }) {
  const { t } = useTranslation('homes');
  return (
    <EmptyState
      illustration="homes"
      title={t('saved.empty.title')}
      message={t('saved.empty.message')}
    >
      <Button title={t('saved.empty.browse')} onPress={onBrowse} />
      <Button variant="text" title={t('saved.empty.add')} onPress={onAdd} />
    </EmptyState>
  );
}

export function SavedView({ selectedIds, onToggle, onBrowse, onAdd }) {
  const homes = useSelector(selectShortlist);
  const canCompare = homes.length >= MIN_COMPARED_COUNT;
  return (
    <FlatList
      data={homes}
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={useListContentStyle()}
      ListHeaderComponent={
        <Column>
          <SyncNotices filter={isHomeMutation} />
          {homes.length > 0 && <ShortlistHeading canCompare={canCompare} />}
        </Column>
      }
      ListEmptyComponent={<EmptyShortlist onBrowse={onBrowse} onAdd={onAdd} />}
      renderItem={({ item: home }) => (
        <SavedHomeCard
          home={home}
          isSelected={selectedIds.includes(home.id)}
          onToggle={canCompare ? () => onToggle(home.id) : undefined}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
