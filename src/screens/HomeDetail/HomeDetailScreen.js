import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetPropertyQuery } from '../../api/properties';
import {
  Button,
  EmptyState,
  Header,
  LoadError,
  Screen,
  Skeleton,
  SkeletonBlock,
} from '../../components/ui';
import { RADII } from '../../constants/theme';
import { mergeHome } from '../../lib/homes';
import { returnToHomes } from '../../navigation/returnToHomes';
import { selectSavedHome } from '../../redux/homeSelectors';
import { selectRecord } from '../../redux/records';
import { HomeDetail } from './HomeDetail';

// 422 answers a link whose id is malformed.
const MISSING_STATUSES = [404, 422];

function DetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={230} borderRadius={RADII.card} />
      <SkeletonBlock width="45%" height={28} />
      <SkeletonBlock width="70%" />
      <SkeletonBlock height={72} borderRadius={RADII.card} />
      <SkeletonBlock height={220} borderRadius={RADII.card} />
    </Skeleton>
  );
}

function QueryStatus({ query, onBrowse }) {
  const { t } = useTranslation('homes');
  if (!query.isError || query.isFetching) return <DetailSkeleton />;
  if (!MISSING_STATUSES.includes(query.error.status)) {
    return <LoadError title={t('detail.loadError')} error={query.error} onRetry={query.refetch} />;
  }
  return (
    <EmptyState
      illustration="homes"
      title={t('detail.gone.title')}
      message={t('detail.gone.message')}
    >
      <Button title={t('detail.gone.action')} onPress={onBrowse} />
    </EmptyState>
  );
}

/**
 * A home that the journey has ever saved opens from the phone, and any other from the feed. Only the
 * feed knows a listing's agent and whether it is still for sale, so it is asked in both cases.
 */
export function HomeDetailScreen({ navigation, route }) {
  const { t } = useTranslation('homes');
  const { propertyId: id } = route.params;
  const savedHome = useSelector(selectSavedHome(id));
  const cachedProperty = useSelector(selectRecord('property', id));
  const query = useGetPropertyQuery(id, { skip: cachedProperty?.source === 'manual' });
  const property = cachedProperty ?? query.currentData;

  if (property) {
    const home = savedHome ?? mergeHome({ id, property });
    return <HomeDetail key={id} home={home} listing={{ ...query.currentData, ...property, id }} />;
  }
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      <QueryStatus query={query} onBrowse={() => returnToHomes(navigation, { view: 'browse' })} />
    </Screen>
  );
}
