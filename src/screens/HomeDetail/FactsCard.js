import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Badge, Card, Column, Icon, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { formatFloorArea, isFieldApplicable } from '../../lib/homes';
import { selectRegionRules } from '../../redux/localValuesSlice';

function listKeyFacts(home, rules, t) {
  const { bedrooms, floorAreaSqm, tenure, energyRating } = home;
  return [
    { icon: 'bed-outline', text: bedrooms !== null && t('facts.beds', { count: bedrooms }) },
    { icon: 'resize-outline', text: floorAreaSqm && formatFloorArea(floorAreaSqm, t) },
    { icon: 'key-outline', text: tenure && t(`tenure.${tenure}`) },
    { icon: 'leaf-outline', text: energyRating && `${rules.energyRatingName} ${energyRating}` },
  ].filter(({ text }) => text);
}

function listTags(home, t) {
  const hasLease = home.leaseYears !== null && isFieldApplicable(home, 'leaseYears');
  return [
    home.type && home.type !== 'other' && t(`type.${home.type}`),
    home.bathrooms !== null && t('facts.baths', { count: home.bathrooms }),
    hasLease && t('facts.leaseLeft', { years: t('facts.years', { count: home.leaseYears }) }),
    home.isNewBuild && t('facts.newBuild'),
    ...[...new Set(home.features)].map((feature) => t(`features.${feature}`)),
  ].filter(Boolean);
}

/** Shows only the facts that are known, and nothing when there are none. */
export function FactsCard({ home }) {
  const { t } = useTranslation('homes');
  const keyFacts = listKeyFacts(home, useSelector(selectRegionRules)[home.region], t);
  const tags = listTags(home, t);
  if (keyFacts.length + tags.length === 0) return null;
  return (
    <Card>
      {keyFacts.length > 0 && (
        <Row wrap gap="sm" style={styles.keyFacts}>
          {keyFacts.map(({ icon, text }) => (
            <Column key={icon} gap="xs" style={styles.keyFact}>
              <Icon name={icon} color="accent" />
              <Text variant="small" weight="medium" align="center">
                {text}
              </Text>
            </Column>
          ))}
        </Row>
      )}
      {tags.length > 0 && (
        <Row wrap gap="xs" style={styles.tags}>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  keyFacts: { alignItems: 'flex-start' },
  keyFact: { flexGrow: 1, alignItems: 'center' },
  tags: { justifyContent: 'center', rowGap: SPACING.sm },
});
