import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { getPhotoFileKey } from '../redux/photoSelectors';
import { selectUser } from '../redux/sessionSlice';
import { useServices } from '../services/ServicesContext';

/** Returns the expo-image source of a `Picture`, or null while there is none to show. */
export function usePictureSource(picture) {
  const { apiClient, files } = useServices();
  const userId = useSelector(selectUser)?.id;
  const { id, url } = picture ?? {};
  const [localFile, setLocalFile] = useState(null);

  useEffect(() => {
    if (!id || url || !userId) return;
    files.getStoredFileUri(getPhotoFileKey(userId, id)).then((uri) => setLocalFile({ id, uri }));
  }, [files, id, url, userId]);

  const localUri = localFile && localFile.id === id ? localFile.uri : null;
  return useMemo(
    () => (url ? apiClient.getFileSource(url) : localUri && { uri: localUri }),
    [apiClient, url, localUri],
  );
}
