import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../components/ui';
import { MAX_SAVED_HOME_COUNT } from '../lib/homes';
import { removeHome, restoreHome, saveListing } from '../redux/homeActions';
import { selectSavedHomes } from '../redux/homeSelectors';

const selectIsAtLimit = (state) => selectSavedHomes(state).length >= MAX_SAVED_HOME_COUNT;

/** Saving and removing homes, with the toasts for the limit and for undo. */
export function useSavedHomeActions() {
  const { t } = useTranslation('homes');
  const dispatch = useDispatch();
  const showToast = useToast();
  const isAtLimit = useSelector(selectIsAtLimit);

  function runWithinLimit(action) {
    if (isAtLimit) showToast({ message: t('save.limit') });
    else action();
  }

  function removeWithUndo(propertyId) {
    dispatch(removeHome(propertyId));
    showToast({
      message: t('save.removed'),
      actionLabel: t('common:actions.undo'),
      onAction: () => dispatch(restoreHome(propertyId)),
    });
  }

  return {
    runWithinLimit,
    removeWithUndo,
    saveWithinLimit: (listing) => runWithinLimit(() => dispatch(saveListing(listing))),
  };
}
