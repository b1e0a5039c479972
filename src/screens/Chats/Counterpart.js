import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Icon, Row, Text } from '../../components/ui';
import { getCounterpartName } from '../../lib/chats';

const TONES_BY_KIND = { broker: 'success', lawyer: 'accent', surveyor: 'warning' };

/** `counterpart` is null for a deleted account, here and in `CounterpartName`. */
export function CounterpartAvatar({ counterpart, style }) {
  const tone = counterpart ? TONES_BY_KIND[counterpart.kind] : 'neutral';
  return <Avatar name={counterpart?.displayName ?? '?'} tone={tone} style={style} />;
}

export function CounterpartName({ counterpart, style }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={style}>
      <Text variant="button" numberOfLines={1} style={styles.name}>
        {getCounterpartName(counterpart, t)}
      </Text>
      {counterpart?.verified && <Icon name="shield-checkmark" size={15} color="success" />}
    </Row>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
