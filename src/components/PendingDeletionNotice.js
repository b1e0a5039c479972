import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../api/errors';
import { useAccountDeletion } from '../hooks/useAccountDeletion';
import { formatPurgeDate } from '../lib/accountDeletion';
import { selectUser } from '../redux/sessionSlice';
import { Notice, useToast } from './ui';

/** Renders only while the account is due to be deleted. */
export function PendingDeletionNotice() {
  const { t } = useTranslation('settings');
  const showToast = useToast();
  const requestedAt = useSelector((state) => selectUser(state)?.deletionRequestedAt);
  const { cancelDeletion, isLoading } = useAccountDeletion();
  if (!requestedAt) return null;

  async function keepAccount() {
    const { error } = await cancelDeletion();
    showToast({ message: error ? getErrorMessage(error, t) : t('deletion.cancelled') });
  }

  return (
    <Notice
      tone="danger"
      icon="time-outline"
      title={t('deletion.pending.title')}
      message={t('deletion.pending.message', { date: formatPurgeDate(requestedAt) })}
      actions={[
        {
          icon: 'arrow-undo-outline',
          title: t('deletion.pending.cancel'),
          isLoading,
          onPress: keepAccount,
        },
      ]}
    />
  );
}
