import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar, ListCard, ListItem } from '../../components/ui';
import { listShortNames } from '../../lib/homes';
import { selectIsOffline, selectSyncError } from '../../redux/connectionSlice';
import { selectLatestPartnerRating } from '../../redux/partnerActivity';
import { useOpenTool } from '../Journey/tools';

const selectIsSynced = (state) => !selectIsOffline(state) && !selectSyncError(state);

export function PartnerStatus({ partner: { displayName: name } }) {
  const { t } = useTranslation('dashboard');
  const openTool = useOpenTool();
  const isSynced = useSelector(selectIsSynced);
  const rating = useSelector(selectLatestPartnerRating);

  function getSubtitle() {
    if (!isSynced) return t('partner.pending');
    if (!rating) return t('partner.shared');
    const [address] = listShortNames([rating.home]);
    return t('partner.rating', { name, address, count: rating.value });
  }

  return (
    <ListCard>
      <ListItem
        leading={<Avatar tone="warning" name={name} />}
        title={t(isSynced ? 'partner.synced' : 'partner.linked', { name })}
        subtitle={getSubtitle()}
        onPress={() => openTool(rating ? 'savedHomes' : 'partner')}
      />
    </ListCard>
  );
}
