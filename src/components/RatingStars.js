import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../constants/theme';
import { MAX_RATING } from '../lib/homes';
import { MISSING_VALUE } from '../lib/money';
import { Icon, Row, Text, Touchable } from './ui';

const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

function Star({ isFilled, size }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'rating' : 'outline'}
    />
  );
}

/** Read-only stars. `name` is the rater, for screen readers. */
export function RatingStars({ name, value, size = 15 }) {
  const { t } = useTranslation('homes');
  const label = t(value ? 'rating.summary' : 'rating.none', { name, rating: value });
  return (
    <Row accessible role="img" aria-label={label} gap="none">
      {value ? (
        RATINGS.map((rating) => <Star key={rating} isFilled={rating <= value} size={size} />)
      ) : (
        <Text variant="small" color="foregroundMuted">
          {MISSING_VALUE}
        </Text>
      )}
    </Row>
  );
}

/** Pressing the current rating again clears it: `onChange` then receives null. */
export function RatingInput({ value, onChange }) {
  const { t } = useTranslation('homes');
  return (
    <Row role="radiogroup" aria-label={t('rating.label')} gap="none">
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          aria-label={t('rating.stars', { count: rating })}
          aria-checked={rating === value}
          accessibilityHint={rating === value ? t('rating.clearHint') : undefined}
          hasHaptic
          onPress={() => onChange(rating === value ? null : rating)}
          style={styles.star}
        >
          <Star isFilled={rating <= value} size={26} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
