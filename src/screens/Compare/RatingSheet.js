import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { RatingInput } from '../../components/RatingStars';
import { BottomSheet, Text } from '../../components/ui';
import { rateHome } from '../../redux/homeActions';

/** Gives a first rating to a home, and closes. */
export function RatingSheet({ home, onClose }) {
  const { t } = useTranslation('homes');
  const dispatch = useDispatch();

  function saveRating(value) {
    dispatch(rateHome(home.id, value));
    onClose();
  }

  return (
    <BottomSheet title={home.address} onClose={onClose}>
      <Text aria-hidden variant="small" weight="medium" color="foregroundMuted">
        {t('rating.label')}
      </Text>
      <RatingInput value={null} onChange={saveRating} />
    </BottomSheet>
  );
}
