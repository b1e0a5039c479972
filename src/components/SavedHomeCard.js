import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RADII, SPACING } from '../constants/theme';
import { useMoneyFormat } from '../hooks/useMoneyFormat';
import { describeHomeAndArea } from '../lib/homes';
import { getCurrency } from '../lib/money';
import { selectRegionRules } from '../redux/localValuesSlice';
import { selectRaters } from '../redux/homeSelectors';
import { HomePicture } from './HomePicture';
import { RatingStars } from './RatingStars';
import {
  Badge,
  Card,
  Checkbox,
  Column,
  createThemedStyles,
  Divider,
  Row,
  Text,
  Touchable,
} from './ui';

const STATUS_TONES = {
  interested: 'neutral',
  viewing_booked: 'warning',
  viewed: 'accent',
  offer_made: 'success',
  rejected: 'danger',
};

function Ratings({ home }) {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const raters = useSelector(selectRaters);
  return (
    <Row wrap gap="xs" style={styles.ratings}>
      {raters.map(({ id, displayName }) => {
        const name = raters.length > 1 ? displayName : t('rating.label');
        return (
          <Row key={id} gap="sm" style={styles.rater}>
            <Text
              aria-hidden
              variant="small"
              color="foregroundMuted"
              numberOfLines={1}
              style={styles.name}
            >
              {name}
            </Text>
            <RatingStars name={name} value={home.ratings[id]} />
          </Row>
        );
      })}
    </Row>
  );
}

function Summary({ home }) {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const formatMoney = useMoneyFormat();
  const currency = getCurrency(useSelector(selectRegionRules)[home.region]);
  const description = describeHomeAndArea(home, t);
  return (
    <Column fill gap="none">
      <Text
        variant="headline"
        weight="bold"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.besideCheckbox}
      >
        {formatMoney(home.offerPrice ?? home.price, { currency })}
        {home.offerPrice !== null && (
          <Text variant="small" color="foregroundMuted">{` ${t('saved.offer')}`}</Text>
        )}
      </Text>
      <Text variant="control" numberOfLines={2} style={styles.besideCheckbox}>
        {home.address}
      </Text>
      {Boolean(description) && (
        <Text variant="small" color="foregroundMuted" numberOfLines={2}>
          {description}
        </Text>
      )}
      <Badge
        label={t(`status.${home.status}`)}
        tone={STATUS_TONES[home.status]}
        style={styles.status}
      />
    </Column>
  );
}

// Memoised: ticking one home renders every card of the list.
const CardContent = memo(function CardContent({ home }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <Touchable
        onPress={() => navigation.navigate('HomeDetail', { propertyId: home.id })}
        style={styles.body}
      >
        <HomePicture home={home} style={styles.picture} />
        <Summary home={home} />
      </Touchable>
      <Divider />
      <Ratings home={home} />
    </>
  );
});

/** A saved home with each buyer's rating; it opens the home. `onToggle` adds a checkbox. */
export function SavedHomeCard({ home, isSelected = false, onToggle }) {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  return (
    <Card style={[styles.card, isSelected && styles.selected]}>
      <CardContent home={home} />
      {onToggle && (
        <Checkbox
          label={t('saved.select', { address: home.address })}
          value={isSelected}
          onChange={onToggle}
          style={styles.checkbox}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    gap: 10,
    padding: SPACING.md,
    borderWidth: 1.5,
    borderColor: elevation.card.borderColor ?? colors.surface,
  },
  selected: { borderColor: colors.primary },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  picture: { width: '31%', aspectRatio: 1.15, borderRadius: RADII.field },
  besideCheckbox: { marginRight: 32 },
  status: { alignSelf: 'flex-start', marginTop: 6 },
  ratings: { paddingHorizontal: SPACING.xs },
  rater: { minWidth: '49%', maxWidth: '100%' },
  name: { flexShrink: 1 },
  checkbox: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
}));
