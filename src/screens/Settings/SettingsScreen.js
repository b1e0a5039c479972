import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingDeletionNotice } from '../../components/PendingDeletionNotice';
import { RejectedEditsNotice } from '../../components/RejectedEditsNotice';
import { Header, ListCard, ListItem, Screen, SectionHeader } from '../../components/ui';
import { selectHasJourney, selectUser } from '../../redux/sessionSlice';
import { AboutSection } from './AboutSection';
import { DeleteAccountRow } from './DeleteAccountRow';
import { PreferencesSection } from './PreferencesSection';
import { ExportRow } from './ExportRow';
import { NameCard } from './NameCard';
import { ProfileSection } from './ProfileSection';
import { SignOutButton } from './SignOutButton';

const isPreferenceEdit = ({ entity }) => entity === 'preferences';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const user = useSelector(selectUser);
  const isBuyer = useSelector(selectHasJourney);

  return (
    <Screen header={<Header title={t('title')} />}>
      <OfflineNotice message={t('offline')} />
      <RejectedEditsNotice filter={isPreferenceEdit} />
      <NameCard user={user} />
      <ProfileSection user={user} />
      <PreferencesSection isBuyer={isBuyer} />
      <SectionHeader title={t('sections.data')} />
      <PendingDeletionNotice />
      <ListCard>
        <ListItem
          icon="shield-checkmark-outline"
          title={t('privacy.title')}
          subtitle={t('privacy.hint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ExportRow />
        {!user.deletionRequestedAt && <DeleteAccountRow userRole={user.role} />}
      </ListCard>
      <AboutSection />
      <SignOutButton />
    </Screen>
  );
}
