import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import {
  Avatar,
  Card,
  Column,
  HeroBadge,
  HeroCard,
  ListCard,
  ListItem,
  Row,
  SectionHeader,
  Text,
} from '../ui';

const FACT_ICONS = {
  area: 'location-outline',
  feeNote: 'pricetag-outline',
  regulatorNumber: 'ribbon-outline',
};

/** A profile as buyers see it. Only its owner can see one with empty fields. */
export function ProfessionalSummary({ professional }) {
  const { t } = useTranslation('professionals');
  const { displayName, kind, firm, bio, verified } = professional;
  return (
    <>
      <HeroCard>
        <Row gap="lg" wrap>
          <Avatar name={displayName} size="large" />
          <Column gap="xs" style={styles.identity}>
            <Text role="heading" variant="title2" color="white">
              {displayName}
            </Text>
            <Text color="heroForegroundMuted">
              {[t(`kinds.${kind}`), firm].filter(Boolean).join(' · ')}
            </Text>
            <Row style={styles.badge}>
              <HeroBadge
                icon={verified ? 'shield-checkmark' : 'shield-outline'}
                iconColor={verified ? 'heroFees' : 'heroForegroundMuted'}
                label={t(verified ? 'verified' : 'notVerified')}
              />
            </Row>
          </Column>
        </Row>
      </HeroCard>
      <ListCard>
        {Object.entries(FACT_ICONS).map(([name, icon]) => (
          <ListItem
            key={name}
            accessible
            icon={icon}
            title={professional[name] || t('profile.notAdded')}
            titleColor={professional[name] ? 'foreground' : 'foregroundMuted'}
            subtitle={t(`fields.${name}`)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('detail.about')} />
      <Card>
        <Text selectable color={bio ? 'foreground' : 'foregroundMuted'}>
          {bio || t('profile.notAdded')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 180, minWidth: 0 },
  badge: { marginTop: SPACING.xs },
});
