import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SyncNotices } from '../../components/SyncNotices';
import { Column, Disclaimer, Notice, Screen, SectionHeader } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { selectHomePricer } from '../../redux/budgetSelectors';
import { CostsCard } from './CostsCard';
import { DetailFooter } from './DetailFooter';
import { DetailHeader } from './DetailHeader';
import { FactsCard } from './FactsCard';
import { Gallery } from './Gallery';
import { LinksCard } from './LinksCard';
import { PriceHeading } from './PriceHeading';
import { YourViewCard } from './YourViewCard';

const HEADER_FILL_OFFSET = 170;
const SCROLL_THROTTLE_MS = 32;

/** `listing` is the property without the buyers' corrections: what the heart saves. */
export function HomeDetail({ home, listing }) {
  const { t } = useTranslation('homes');
  const pricing = useSelector(selectHomePricer)(home);
  const [isScrolled, setIsScrolled] = useState(false);
  const navigation = useNavigation();

  function handleRemoved() {
    // A home added by hand has no listing left to show.
    if (!home.isFromFeed) navigation.goBack();
  }

  return (
    <Screen
      isEdgeToEdge
      header={
        <DetailHeader
          home={home}
          listing={listing}
          isFilled={isScrolled}
          onRemoved={handleRemoved}
        />
      }
      footer={<DetailFooter home={home} listing={listing} pricing={pricing} />}
      contentStyle={styles.screen}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > HEADER_FILL_OFFSET)
      }
    >
      <Gallery home={home} />
      <Column style={styles.content}>
        <PriceHeading home={home} pricing={pricing} />
        <SyncNotices filter={({ key }) => key.startsWith(home.id)} />
        {home.isFromFeed && listing.isListed === false && (
          <Notice tone="warning" message={t('detail.withdrawn')} />
        )}
        <FactsCard home={home} />
        <SectionHeader title={t('costs.title')} />
        <CostsCard home={home} pricing={pricing} />
        {home.isSaved ? (
          <>
            <SectionHeader title={t('detail.yourView')} />
            <YourViewCard home={home} currency={pricing.currency} />
          </>
        ) : (
          <Notice icon="heart-outline" message={t('detail.savePrompt')} />
        )}
        <LinksCard home={home} agentName={listing.agentName} onRemoved={handleRemoved} />
        <Disclaimer />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingTop: 0, paddingHorizontal: 0 },
  content: { paddingHorizontal: SPACING.lg },
});
