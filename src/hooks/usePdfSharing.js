import { useState } from 'react';

import { useToast } from '../components/ui';
import { useServices } from '../services/ServicesContext';

/** `sharePdf({html, name})` opens the share sheet, and shows `failureMessage` when that fails. */
export function usePdfSharing(failureMessage) {
  const { sharing } = useServices();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf(pdf) {
    setIsSharing(true);
    try {
      await sharing.sharePdf(pdf);
    } catch {
      showToast({ message: failureMessage });
    }
    setIsSharing(false);
  }

  return { sharePdf, isSharing };
}
