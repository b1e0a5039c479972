import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '../../api/push';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import {
  Disclaimer,
  Header,
  ListCard,
  LoadError,
  Screen,
  SwitchRow,
  useToast,
} from '../../components/ui';
import { useNotificationSettings } from '../../hooks/useNotificationSettings';
import { selectIsOffline } from '../../redux/connectionSlice';
import { selectUser } from '../../redux/sessionSlice';

const KINDS_BY_ROLE = { buyer: ['reminder', 'alert', 'message'], professional: ['message'] };
const ICONS = { reminder: 'alarm-outline', alert: 'home-outline', message: 'chatbubbles-outline' };

export function NotificationSettingsScreen() {
  const { t } = useTranslation('notifications');
  const showToast = useToast();
  const { role } = useSelector(selectUser);
  const isOffline = useSelector(selectIsOffline);
  const storedSettings = useNotificationSettings();
  const { data, error, refetch } = useGetNotificationSettingsQuery();
  const [updateSettings] = useUpdateNotificationSettingsMutation();

  async function setKindEnabled(kind, isEnabled) {
    const result = await updateSettings({ [kind]: isEnabled });
    if (!result.error) return;
    showToast({ message: t('saveFailed', { reason: getErrorMessage(result.error, t) }) });
  }

  return (
    <Screen header={<Header title={t('title')} />}>
      <OfflineNotice message={t('offline')} />
      <NotificationPermissionNotice message={t('permission.message')} />
      {error && !data && !isOffline ? (
        <LoadError title={t('loadFailed')} error={error} onRetry={refetch} />
      ) : (
        <ListCard>
          {KINDS_BY_ROLE[role].map((kind) => (
            <SwitchRow
              key={kind}
              icon={ICONS[kind]}
              label={t(`kinds.${kind}.label`)}
              hint={t(`kinds.${kind}.hint`, { context: role })}
              value={(data ?? storedSettings)[kind]}
              disabled={isOffline || !data}
              onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
            />
          ))}
        </ListCard>
      )}
      <Disclaimer>{t('timing', { context: role })}</Disclaimer>
    </Screen>
  );
}
