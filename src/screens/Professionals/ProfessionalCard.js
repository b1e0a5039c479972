import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Badge, Button, Card, Column, Row, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { convertFromMetres } from '../../lib/professionals';

const AVATAR_TONES = ['accent', 'success', 'warning'];

export const ProfessionalCard = memo(function ProfessionalCard({ professional, index, unit }) {
  const { t } = useTranslation('professionals');
  const navigation = useNavigation();
  const { id, displayName, firm, area, feeNote, verified, distanceMetres } = professional;
  const whereabouts =
    distanceMetres === null
      ? area
      : t(`distance.${unit.name}`, { count: convertFromMetres(distanceMetres, unit) });
  const verification = t(verified ? 'verified' : 'notVerified');
  return (
    <Card>
      <Touchable
        aria-label={[displayName, firm, whereabouts, verification].join(', ')}
        onPress={() => navigation.navigate('ProfessionalDetail', { professionalId: id })}
        style={styles.identity}
      >
        <Avatar name={displayName} tone={AVATAR_TONES[index % AVATAR_TONES.length]} />
        <Column fill gap="none">
          <Row gap="xs" wrap spread>
            <Text variant="button" style={styles.name}>
              {displayName}
            </Text>
            {verified && <Badge tone="success" icon="shield-checkmark" label={verification} />}
          </Row>
          <Text variant="small" color="foregroundMuted">
            {firm} · {whereabouts}
          </Text>
        </Column>
      </Touchable>
      <Row>
        <Text weight="medium" numberOfLines={3} style={styles.fee}>
          {feeNote}
        </Text>
        <Button
          isCompact
          variant="tinted"
          title={t('message')}
          aria-label={t('messageName', { name: displayName })}
          onPress={() => navigation.navigate('NewChat', { professionalId: id })}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flexShrink: 1 },
  fee: { flex: 1, minWidth: 0 },
});
