import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useSavedHomeActions } from '../hooks/useSavedHomeActions';
import { selectSavedHomesById } from '../redux/homeSelectors';
import { IconButton } from './ui';

/** The heart: saves a `listing` (`{id, ...property fields}`) in one tap, or removes it with undo. */
export function SaveHomeButton({ listing, onRemoved, style }) {
  const { t } = useTranslation('homes');
  const isSaved = useSelector((state) => selectSavedHomesById(state).has(listing.id));
  const { saveWithinLimit, removeWithUndo } = useSavedHomeActions();

  function removeListing() {
    removeWithUndo(listing.id);
    onRemoved?.();
  }

  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'danger' : 'foreground'}
      label={t(isSaved ? 'save.remove' : 'save.add', { address: listing.address })}
      hasHaptic
      onPress={isSaved ? removeListing : () => saveWithinLimit(listing)}
      style={style}
    />
  );
}
