import { useTranslation } from 'react-i18next';

import { useGetOwnProfileQuery } from '../../api/professionals';
import { OfflineNotice } from '../../components/OfflineNotice';
import { PendingDeletionNotice } from '../../components/PendingDeletionNotice';
import { ProfessionalSummary } from '../../components/professionals/ProfessionalSummary';
import { ProfileSkeleton } from '../../components/professionals/ProfileSkeleton';
import {
  Button,
  Disclaimer,
  EmptyState,
  IconButton,
  LoadError,
  Screen,
  TabHeader,
} from '../../components/ui';
import { findMissingFields } from '../../lib/professionals';
import { ListingNotice } from './ListingNotice';

function ProfileContent({ profile, onEdit }) {
  const { t } = useTranslation('professionals');
  if (!profile) {
    return (
      <EmptyState illustration="keys" title={t('profile.empty')} message={t('profile.emptyAdvice')}>
        <Button title={t('profile.create')} onPress={onEdit} />
      </EmptyState>
    );
  }
  return (
    <>
      <ListingNotice profile={profile} />
      {findMissingFields(profile).length > 0 && (
        <Button title={t('profile.finish')} onPress={onEdit} />
      )}
      <ProfessionalSummary professional={profile} />
      <Disclaimer>{t(profile.verified ? 'profile.verified' : 'profile.notVerified')}</Disclaimer>
    </>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation('professionals');
  const { data, error, refetch } = useGetOwnProfileQuery();
  const openEditor = () => navigation.navigate('ProfileEditor');
  return (
    <Screen
      header={
        <TabHeader title={t('profile.title')}>
          {data?.profile && (
            <IconButton icon="create-outline" label={t('profile.edit')} onPress={openEditor} />
          )}
          <IconButton
            icon="settings-outline"
            label={t('profile.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
    >
      <OfflineNotice message={t('profile.offline')} />
      <PendingDeletionNotice />
      {data && <ProfileContent profile={data.profile} onEdit={openEditor} />}
      {!data && error && (
        <LoadError title={t('profile.loadFailed')} error={error} onRetry={refetch} />
      )}
      {!data && !error && <ProfileSkeleton />}
    </Screen>
  );
}
