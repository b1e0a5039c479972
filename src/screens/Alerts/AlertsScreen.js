import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useListAlertsQuery } from '../../api/alerts';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { AlertSheet } from '../../components/search/AlertSheet';
import {
  Button,
  EmptyState,
  Header,
  ListCard,
  ListSkeleton,
  LoadError,
  Screen,
  SectionHeader,
  Text,
} from '../../components/ui';
import { selectBrowseCriteria } from '../../redux/searchSelectors';
import { AlertRow } from './AlertRow';
import { DeleteAlertButton } from './DeleteAlertButton';
import { MatchesSection } from './MatchesSection';

export function AlertsScreen() {
  const { t } = useTranslation('alerts');
  const browseCriteria = useSelector(selectBrowseCriteria);
  const { data, error, isFetching, refetch } = useListAlertsQuery();
  const [editedAlert, setEditedAlert] = useState(null);
  const closeEditor = () => setEditedAlert(null);

  return (
    <Screen
      header={<Header title={t('title')} />}
      footer={
        data && (
          <Button
            icon="add"
            title={t('editor.newTitle')}
            onPress={() => setEditedAlert(browseCriteria)}
          />
        )
      }
    >
      <OfflineNotice message={t('offline')} />
      {data?.items.length > 0 && <NotificationPermissionNotice message={t('notificationsOff')} />}
      {data && <MatchesSection />}
      {data && <AlertsSection list={data} onEdit={setEditedAlert} />}
      {!data && (isFetching || !error) && <ListSkeleton rowCount={3} />}
      {!data && !isFetching && error && (
        <LoadError title={t('loadFailed')} error={error} onRetry={refetch} />
      )}
      {editedAlert && (
        <AlertSheet alert={editedAlert} onClose={closeEditor}>
          {editedAlert.id && <DeleteAlertButton alert={editedAlert} onDeleted={closeEditor} />}
        </AlertSheet>
      )}
    </Screen>
  );
}

function AlertsSection({ list: { items, maxActiveCount }, onEdit }) {
  const { t } = useTranslation('alerts');
  if (items.length === 0) {
    return (
      <EmptyState illustration="alerts" title={t('empty.title')} message={t('empty.message')} />
    );
  }
  const activeCount = items.filter((alert) => alert.active).length;
  return (
    <>
      <SectionHeader
        title={t('list.title')}
        detail={t('list.activeCount', { activeCount, maxActiveCount })}
      />
      <ListCard>
        {items.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onPress={() => onEdit(alert)} />
        ))}
      </ListCard>
      <Text variant="caption" color="foregroundMuted" align="center">
        {t('list.schedule')}
      </Text>
    </>
  );
}
