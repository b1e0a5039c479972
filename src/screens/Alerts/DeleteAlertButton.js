import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAlertMutation } from '../../api/alerts';
import { getErrorMessage } from '../../api/errors';
import { Button, Dialog, Notice, runAfterModalDismissal } from '../../components/ui';

export function DeleteAlertButton({ alert, onDeleted }) {
  const { t } = useTranslation('alerts');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [deleteAlert, { isLoading, error }] = useDeleteAlertMutation();

  async function confirmDeletion() {
    const result = await deleteAlert(alert.id);
    // A 404 means that another phone, or an earlier attempt, has already deleted it.
    if (result.error && result.error.code !== 'not_found') return;
    setIsDialogOpen(false);
    runAfterModalDismissal(onDeleted);
  }

  return (
    <>
      <Button
        isCompact
        variant="dangerText"
        icon="trash-outline"
        title={t('delete.action')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          isDestructive
          title={t('delete.title')}
          message={t('delete.message', { area: alert.area })}
          confirmLabel={t('common:actions.delete')}
          isLoading={isLoading}
          onConfirm={confirmDeletion}
          onCancel={() => setIsDialogOpen(false)}
        >
          {error && <Notice tone="danger" message={getErrorMessage(error, t)} />}
        </Dialog>
      )}
    </>
  );
}
