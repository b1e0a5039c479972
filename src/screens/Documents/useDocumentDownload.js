import { useCallback } from 'react';

import { getDocumentFileUrl } from '../../api/documents';
import { useServices } from '../../services/ServicesContext';

/** Returns the function that downloads the document to the cache, and resolves to a `LocalFile`. */
export function useDocumentDownload({ id, name, mimeType }) {
  const { apiClient, files } = useServices();
  return useCallback(async () => {
    const uri = await files.download(apiClient.getFileSource(getDocumentFileUrl(id)), name);
    return { uri, name, mimeType };
  }, [apiClient, files, id, name, mimeType]);
}
