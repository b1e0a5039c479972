import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { Button, Column, Row, Text } from '../../components/ui';
import { formatTime, formatTimeOrDay } from '../../lib/chats';
import { discardMessage, retryMessage } from '../../redux/messageQueue';
import { selectUser } from '../../redux/sessionSlice';

function FailedStatus({ row }) {
  const { t } = useTranslation('chats');
  const dispatch = useDispatch();
  return (
    <Column gap="none" style={styles.failure}>
      <Text role="alert" variant="caption" color="danger" align="right" style={styles.status}>
        {t('message.failed', { reason: getErrorMessage(row.failure.error, t) })}
      </Text>
      <Row gap="xs">
        <Button
          isCompact
          variant="dangerText"
          title={t('common:actions.delete')}
          onPress={() => dispatch(discardMessage(row))}
        />
        <Button
          isCompact
          variant="text"
          icon="refresh"
          title={t('common:actions.tryAgain')}
          onPress={() => dispatch(retryMessage(row.id))}
        />
      </Row>
    </Column>
  );
}

function describeDelivery({ status, createdAt, readAt }, t) {
  if (status === 'sending') return t('message.sending');
  const time = formatTime(createdAt);
  if (readAt) return `${time} · ${t('message.readAt', { time: formatTimeOrDay(readAt, t) })}`;
  return status ? `${time} · ${t(`message.${status}`)}` : time;
}

export function MessageStatus({ row }) {
  const { t } = useTranslation('chats');
  const isBuyer = useSelector(selectUser)?.role === 'buyer';
  if (row.status === 'failed') return <FailedStatus row={row} />;
  const stageIndex = isBuyer && row.document?.stageIndex;
  return (
    <Text
      variant="caption"
      color="foregroundMuted"
      align={row.isOwn ? 'right' : undefined}
      style={styles.status}
    >
      {Boolean(stageIndex) && (
        <>
          {t('message.filedIn')}{' '}
          <Text variant="caption" weight="semibold" color="accent">
            {t('documents:title')} › {t(`common:stages.${stageIndex}`)}
          </Text>
          {' · '}
        </>
      )}
      {describeDelivery(row, t)}
    </Text>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: 6 },
  failure: { alignItems: 'flex-end' },
});
