import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { useMarkAlertMatchesSeenMutation } from '../../api/alerts';
import { HomePicture } from '../../components/HomePicture';
import { Button, ListCard, ListItem, LoadError, SectionHeader } from '../../components/ui';
import { RADII } from '../../constants/theme';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { describeHomeAndArea } from '../../lib/homes';
import { getCurrency } from '../../lib/money';
import { selectRegionRules } from '../../redux/localValuesSlice';
import { useAlertMatches } from './useAlertMatches';

const INITIAL_MATCH_COUNT = 3;
const MATCH_COUNT_STEP = 20;

export function MatchesSection() {
  const { t } = useTranslation('alerts');
  const { data, error, refetch } = useAlertMatches();
  const [markMatchesSeen] = useMarkAlertMatchesSeenMutation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_MATCH_COUNT);
  const hasUnseenMatches = data?.unseenCount > 0;
  // The heading keeps saying "New" for this visit, after the matches are marked as seen.
  const [hadUnseenMatches, setHadUnseenMatches] = useState(false);
  if (hasUnseenMatches && !hadUnseenMatches) setHadUnseenMatches(true);

  useEffect(() => {
    if (hasUnseenMatches) markMatchesSeen();
  }, [hasUnseenMatches, markMatchesSeen]);

  if (!data)
    return error && <LoadError title={t('matches.loadFailed')} error={error} onRetry={refetch} />;
  if (data.items.length === 0) return null;
  return (
    <>
      <SectionHeader title={t(hadUnseenMatches ? 'matches.new' : 'matches.recent')} />
      <ListCard>
        {data.items.slice(0, visibleCount).map(({ property }) => (
          <MatchRow key={property.id} listing={property} />
        ))}
        {data.items.length > visibleCount && (
          <Button
            isCompact
            variant="text"
            title={t('matches.showMore')}
            onPress={() => setVisibleCount(visibleCount + MATCH_COUNT_STEP)}
          />
        )}
      </ListCard>
    </>
  );
}

function MatchRow({ listing }) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat();
  const currency = getCurrency(useSelector(selectRegionRules)[listing.region]);
  return (
    <ListItem
      leading={<HomePicture home={listing} style={styles.thumbnail} />}
      title={formatAmount(listing.price, { currency })}
      subtitle={describeHomeAndArea(listing, t)}
      onPress={() => navigation.navigate('HomeDetail', { propertyId: listing.id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 56, borderRadius: RADII.field },
});
