import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Dialog } from '../../components/ui';
import { selectMessageQueue } from '../../redux/messageQueue';
import { selectOutbox } from '../../redux/outboxSlice';
import { selectHasUnsentPhotos } from '../../redux/photoSelectors';
import { signOut } from '../../redux/sessionActions';

const selectHasUnsentWork = (state) =>
  selectOutbox(state).length > 0 ||
  selectMessageQueue(state).length > 0 ||
  selectHasUnsentPhotos(state);

export function SignOutButton() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const hasUnsentWork = useSelector(selectHasUnsentWork);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const endSession = () => dispatch(signOut());

  return (
    <>
      <Button
        variant="tinted"
        icon="log-out-outline"
        title={t('common:actions.signOut')}
        onPress={hasUnsentWork ? () => setIsDialogOpen(true) : endSession}
      />
      {isDialogOpen && (
        <Dialog
          isDestructive
          title={t('signOut.title')}
          message={t('signOut.message')}
          confirmLabel={t('signOut.confirm')}
          cancelLabel={t('signOut.cancel')}
          onConfirm={endSession}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
