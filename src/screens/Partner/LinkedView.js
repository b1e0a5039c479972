import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSelector } from 'react-redux';

import { SavedHomeCard } from '../../components/SavedHomeCard';
import { SyncNotices } from '../../components/SyncNotices';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  IconButton,
  ListScreen,
  Notice,
  SectionHeader,
  useListContentStyle,
} from '../../components/ui';
import { selectIsReliefLostToPartner, selectJointShortlist } from '../../redux/partnerSelectors';
import { PartnerHero } from './PartnerHero';
import { SharingSummary } from './SharingSummary';
import { UnlinkDialog } from './UnlinkDialog';

const renderHome = ({ item }) => <SavedHomeCard home={item} />;

function ListHeader({ partner, homeCount }) {
  const { t } = useTranslation('partner');
  const isReliefLost = useSelector(selectIsReliefLostToPartner);
  return (
    <Column>
      <SyncNotices />
      <PartnerHero partner={partner} />
      {isReliefLost && (
        <Notice
          tone="warning"
          title={t('relief.title')}
          message={t('relief.message', { name: partner.displayName })}
        />
      )}
      <SectionHeader
        title={t('linked.homesTitle')}
        detail={homeCount > 1 && t('linked.homesOrder')}
      />
    </Column>
  );
}

function NoHomes() {
  const { t } = useTranslation('partner');
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        illustration="homes"
        title={t('linked.emptyTitle')}
        message={t('linked.emptyMessage')}
      >
        <Button
          isCompact
          title={t('linked.browse')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Homes', params: { view: 'browse' } })}
        />
      </EmptyState>
    </Card>
  );
}

function ListFooter({ onUnlink }) {
  const { t } = useTranslation('partner');
  return (
    <Column>
      <SectionHeader title={t('linked.sharingTitle')} />
      <Card>
        <SharingSummary />
      </Card>
      <Button variant="dangerText" title={t('unlink.action')} onPress={onUnlink} />
    </Column>
  );
}

function HomeList({ partner, onUnlink }) {
  const homes = useSelector(selectJointShortlist);
  return (
    <FlatList
      data={homes}
      renderItem={renderHome}
      contentContainerStyle={useListContentStyle()}
      ListHeaderComponent={<ListHeader partner={partner} homeCount={homes.length} />}
      ListEmptyComponent={NoHomes}
      ListFooterComponent={<ListFooter onUnlink={onUnlink} />}
    />
  );
}

export function LinkedView({ partner }) {
  const { t } = useTranslation('partner');
  const [isUnlinking, setIsUnlinking] = useState(false);
  const confirmUnlink = () => setIsUnlinking(true);
  return (
    <ListScreen
      header={
        <Header title={t('title')}>
          <IconButton
            icon="unlink-outline"
            label={t('unlink.shortAction')}
            onPress={confirmUnlink}
          />
        </Header>
      }
    >
      <HomeList partner={partner} onUnlink={confirmUnlink} />
      {isUnlinking && <UnlinkDialog partner={partner} onCancel={() => setIsUnlinking(false)} />}
    </ListScreen>
  );
}
