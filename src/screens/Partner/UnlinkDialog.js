import { useTranslation } from 'react-i18next';

import { useUnlinkPartnerMutation } from '../../api/partner';
import { Dialog, Notice } from '../../components/ui';
import { usePartnerRequest } from './usePartnerRequest';

/** A successful unlink replaces the linked view, and this dialog with it. */
export function UnlinkDialog({ partner, onCancel }) {
  const { t } = useTranslation('partner');
  const { sendRequest, isLoading, errorMessage } = usePartnerRequest(useUnlinkPartnerMutation);
  return (
    <Dialog
      isDestructive
      title={t('unlink.title', { name: partner.displayName })}
      message={t('unlink.message')}
      confirmLabel={t('unlink.confirm')}
      isLoading={isLoading}
      onConfirm={() => sendRequest()}
      onCancel={onCancel}
    >
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Dialog>
  );
}
