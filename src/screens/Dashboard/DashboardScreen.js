import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PendingDeletionNotice } from '../../components/PendingDeletionNotice';
import { SyncNotices } from '../../components/SyncNotices';
import { IconButton, Screen, TabHeader } from '../../components/ui';
import { selectJourneySummary } from '../../redux/journeySelectors';
import { selectPartner } from '../../redux/records';
import { selectUser } from '../../redux/sessionSlice';
import { ChatsButton } from '../Chats/ChatsButton';
import { FinishedCard } from '../Journey/FinishedCard';
import { BudgetTiles } from './BudgetTiles';
import { NextStepCard } from './NextStepCard';
import { PartnerStatus } from './PartnerStatus';
import { ReminderList } from './ReminderList';
import { ToolTiles } from './ToolTiles';

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation('dashboard');
  const [firstName] = useSelector(selectUser).displayName.split(' ');
  const partner = useSelector(selectPartner);
  const { isFinished } = useSelector(selectJourneySummary);
  return (
    <Screen
      header={
        <TabHeader title={t('greeting', { name: firstName })}>
          <ChatsButton />
          <IconButton
            icon="settings-outline"
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <PendingDeletionNotice />
      <SyncNotices />
      {isFinished ? <FinishedCard /> : <NextStepCard />}
      <BudgetTiles />
      <ReminderList />
      {partner && <PartnerStatus partner={partner} />}
      <ToolTiles partner={partner} />
    </Screen>
  );
}
