import { useTranslation } from 'react-i18next';

import { useGetOwnProfileQuery } from '../../api/professionals';
import { OfflineNotice } from '../../components/OfflineNotice';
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
          <IconButton
            icon="settings-outline"
            label={t('profile.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
      footer={
        data?.profile && (
          <Button icon="create-outline" title={t('profile.edit')} onPress={openEditor} />
        )
      }
    >
      <OfflineNotice message={t('profile.offline')} />
      {data && <ProfileContent profile={data.profile} onEdit={openEditor} />}
      {!data && error && (
        <LoadError title={t('profile.loadFailed')} error={error} onRetry={refetch} />
      )}
      {!data && !error && <ProfileSkeleton />}
    </Screen>
  );
}
