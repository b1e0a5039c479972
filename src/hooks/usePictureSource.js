import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { selectPhotoFileKey } from '../redux/photoSelectors';

const getRemoteSource =
  (url) =>
  (_dispatch, _getState, { apiClient }) =>
    apiClient.getFileSource(url);

const getQueuedPhotoUri =
  (photoId) =>
  (_dispatch, getState, { services }) =>
    services.files.getStoredFileUri(selectPhotoFileKey(getState(), photoId));

/** Returns the expo-image source of a `Picture`, or null while there is none to show. */
export function usePictureSource(picture) {
  const dispatch = useDispatch();
  const { id, url } = picture ?? {};
  const [localFile, setLocalFile] = useState(null);

  useEffect(() => {
    if (id && !url) dispatch(getQueuedPhotoUri(id)).then((uri) => setLocalFile({ id, uri }));
  }, [dispatch, id, url]);

  const localUri = localFile && localFile.id === id ? localFile.uri : null;
  return useMemo(
    () => (url ? dispatch(getRemoteSource(url)) : localUri && { uri: localUri }),
    [dispatch, url, localUri],
  );
}
