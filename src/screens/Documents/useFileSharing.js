import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/ui';
import { useServices } from '../../services/ServicesContext';

/** Returns the function that opens the share sheet for a `LocalFile`, and shows a failure. */
export function useFileSharing() {
  const { t } = useTranslation('documents');
  const { sharing } = useServices();
  const showToast = useToast();
  return (file) =>
    sharing.shareFile(file).catch(() => showToast({ message: t('problems.shareFailed') }));
}
