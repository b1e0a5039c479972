import { useTranslation } from 'react-i18next';

import { BackButton, Column, createThemedStyles, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { getCounterpartName, getCounterpartRole } from '../../lib/chats';
import { CounterpartAvatar, CounterpartName } from '../Chats/Counterpart';

/** `children` are its icon buttons. */
export function ChatHeader({ counterpart, children }) {
  const { t } = useTranslation('professionals');
  const styles = useStyles();
  const role = getCounterpartRole(counterpart, t);
  const verification = counterpart?.kind && t(counterpart.verified ? 'verified' : 'notVerified');
  const labelParts = [getCounterpartName(counterpart, t), role, verification];
  return (
    <Row gap="sm" style={styles.header}>
      <BackButton />
      <CounterpartAvatar counterpart={counterpart} style={styles.avatar} />
      <Column
        fill
        gap="none"
        accessible
        role="heading"
        aria-label={labelParts.filter(Boolean).join(', ')}
      >
        <CounterpartName counterpart={counterpart} />
        {Boolean(role) && (
          <Text variant="small" color="foregroundMuted" numberOfLines={1}>
            {counterpart.kind && !counterpart.verified ? `${verification} · ${role}` : role}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: 60,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  avatar: { borderWidth: 2, borderColor: colors.surface },
}));
