import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, createThemedStyles, Text } from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';
import { formatDay } from '../../lib/chats';
import { MessageAttachment } from './MessageAttachment';
import { MessageStatus } from './MessageStatus';

const TAIL_RADIUS = 6;

/** `row` comes from `buildTimeline`. */
export function MessageRow({ row, counterpartName }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const { isOwn, text } = row;
  return (
    <Column gap="xs" style={styles.row}>
      {row.isFirstOfDay && (
        <Text
          role="heading"
          variant="caption"
          color="foregroundMuted"
          align="center"
          style={styles.day}
        >
          {formatDay(row.createdAt, t)}
        </Text>
      )}
      <View style={[styles.bubble, isOwn ? styles.own : styles.incoming]}>
        {row.hasAttachment && <MessageAttachment row={row} />}
        {Boolean(text) && (
          <Text
            selectable
            testID="message-text"
            accessibilityHint={isOwn ? t('message.own') : counterpartName}
            color={isOwn ? 'white' : 'foreground'}
            style={styles.text}
          >
            {text}
          </Text>
        )}
      </View>
      <MessageStatus row={row} />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  row: { paddingVertical: 5 },
  day: { paddingBottom: SPACING.sm },
  bubble: { maxWidth: '82%', padding: SPACING.xs, borderRadius: RADII.card },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
    ...elevation.card,
  },
  text: { paddingHorizontal: 10, paddingVertical: 7 },
}));
