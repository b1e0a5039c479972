import { useTranslation } from 'react-i18next';

import { useGetProfessionalQuery } from '../../api/professionals';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ProfessionalSummary } from '../../components/professionals/ProfessionalSummary';
import { ProfileSkeleton } from '../../components/professionals/ProfileSkeleton';
import {
  Button,
  Disclaimer,
  EmptyState,
  Header,
  LoadError,
  Notice,
  Screen,
} from '../../components/ui';

// A malformed id in a link is a 422.
const UNLISTED_STATUSES = [404, 422];

function ListedProfessional({ professional, onMessage }) {
  const { t } = useTranslation('professionals');
  const { kind, verified } = professional;
  return (
    <Screen
      header={<Header title={t(`kinds.${kind}`)} />}
      footer={<Button icon="chatbubble-outline" title={t('message')} onPress={onMessage} />}
    >
      <OfflineNotice message={t('detail.offline')} />
      <ProfessionalSummary professional={professional} />
      <Notice
        tone={verified ? 'success' : 'warning'}
        icon={verified ? 'shield-checkmark-outline' : 'shield-outline'}
        message={t(verified ? 'detail.verified' : 'detail.notVerified')}
      />
      <Disclaimer>{t('detail.disclaimer')}</Disclaimer>
    </Screen>
  );
}

export function ProfessionalDetailScreen({ navigation, route }) {
  const { professionalId } = route.params;
  const { t } = useTranslation('professionals');
  const { currentData: professional, error, refetch } = useGetProfessionalQuery(professionalId);

  if (UNLISTED_STATUSES.includes(error?.status)) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          illustration="chats"
          title={t('detail.unlisted')}
          message={t('detail.unlistedAdvice')}
        >
          <Button
            title={t('detail.findAnother')}
            onPress={() => navigation.popTo('Professionals')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (professional) {
    const openChat = () => navigation.navigate('NewChat', { professionalId });
    return <ListedProfessional professional={professional} onMessage={openChat} />;
  }
  return (
    <Screen header={<Header />}>
      {error ? (
        <LoadError title={t('detail.loadFailed')} error={error} onRetry={refetch} />
      ) : (
        <ProfileSkeleton />
      )}
    </Screen>
  );
}
