import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, Column, createThemedStyles, Icon, Row, Text } from '../../components/ui';
import { RADII, SPACING } from '../../constants/theme';
import {
  formatTimeOrDay,
  getCounterpartName,
  getCounterpartRole,
  getThreadStatus,
} from '../../lib/chats';
import { selectDraft } from '../../redux/chatDrafts';
import { selectMessageQueue } from '../../redux/messageQueue';
import { selectUser } from '../../redux/sessionSlice';
import { CounterpartAvatar, CounterpartName } from './Counterpart';

const getContentText = ({ text, attachment }) => text || attachment.name;

/** Returns the `text`, and any `icon` and `color`, of what most needs the user's attention. */
function usePreview(thread) {
  const { t } = useTranslation('chats');
  const userId = useSelector(selectUser)?.id;
  const draft = useSelector(selectDraft(thread.counterpart?.id));
  const queue = useSelector(selectMessageQueue).filter(({ threadId }) => threadId === thread.id);
  const failedMessage = queue.find(({ failure }) => failure);
  const { lastMessage, unreadCount } = thread;

  if (getThreadStatus(thread).startsWith('blocked')) {
    return { icon: 'ban-outline', text: t('preview.blocked') };
  }
  if (failedMessage) {
    const text = t('preview.failed', { text: getContentText(failedMessage) });
    return { icon: 'alert-circle', color: 'danger', text };
  }
  if (queue.length > 0)
    return { text: t('preview.sending', { text: getContentText(queue.at(-1)) }) };
  if (unreadCount === 0 && (draft.text || draft.attachment)) {
    return { color: 'accent', text: t('preview.draft', { text: getContentText(draft) }) };
  }
  if (!lastMessage) return { text: t('preview.none') };
  const text = lastMessage.text || t('message.fileRemoved');
  return {
    icon: lastMessage.hasAttachment && 'attach',
    color: unreadCount > 0 ? 'foreground' : undefined,
    text: lastMessage.senderId === userId ? t('preview.own', { text }) : text,
  };
}

export const ThreadCard = memo(function ThreadCard({ thread }) {
  const { t } = useTranslation('chats');
  const styles = useStyles();
  const navigation = useNavigation();
  const { icon, text, color = 'foregroundMuted' } = usePreview(thread);
  const { counterpart, unreadCount } = thread;
  const isUnread = unreadCount > 0;
  const role = counterpart?.kind && getCounterpartRole(counterpart, t);
  const time = formatTimeOrDay(thread.updatedAt, t);
  const unreadLabel = isUnread && t('unread', { count: unreadCount });
  const labelParts = [getCounterpartName(counterpart, t), role, unreadLabel, text, time];
  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Chat', { threadId: thread.id })}
      style={styles.card}
    >
      <CounterpartAvatar counterpart={counterpart} />
      <Column fill gap="none">
        <Row gap="sm">
          <CounterpartName counterpart={counterpart} style={styles.fill} />
          <Text variant="caption" color={isUnread ? 'accent' : 'foregroundMuted'}>
            {time}
          </Text>
        </Row>
        {Boolean(role) && (
          <Text variant="small" color="foregroundMuted" numberOfLines={1}>
            {role}
          </Text>
        )}
        <Row gap="xs" style={styles.preview}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <Text
            variant="control"
            weight={isUnread ? 'medium' : 'regular'}
            color={color}
            numberOfLines={1}
            style={styles.fill}
          >
            {text}
          </Text>
          {isUnread && (
            <View style={styles.count}>
              <Text variant="caption" weight="bold" color="white">
                {unreadCount}
              </Text>
            </View>
          )}
        </Row>
      </Column>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  preview: { marginTop: SPACING.xs },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
