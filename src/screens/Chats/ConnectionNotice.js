import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Notice } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { selectIsOffline, selectSocketStatus } from '../../redux/connectionSlice';

// The socket closes whenever the app leaves the foreground, and usually reopens sooner than this.
const RECONNECT_DELAY_MS = 1000;

/** The Offline notice, which chats also show while only the socket is down. */
export function ConnectionNotice({ message }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const isSocketOpen = useSelector(selectSocketStatus) === 'open';
  const isSocketDown = useDelayedFlag(!isSocketOpen, RECONNECT_DELAY_MS);
  if (!isOffline && !isSocketDown) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={message}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
