import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { invalidateDocuments, postDocument } from '../../api/documents';
import { useServices } from '../../services/ServicesContext';

/** One document's upload, which can be repeated after an error. Unmounting cancels it. */
export function useDocumentUpload() {
  const dispatch = useDispatch();
  const { apiClient, createId, files } = useServices();
  const [id] = useState(() => createId());
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to the document, or to null after an error or a cancellation. */
  async function uploadFile(file, fields) {
    const controller = new AbortController();
    controllerRef.current = controller;
    setError(null);
    setProgress(0);
    try {
      return await postDocument(apiClient, {
        fields: { id, ...fields },
        filePart: await files.createFormPart(file),
        signal: controller.signal,
        onProgress: setProgress,
      });
    } catch (uploadError) {
      if (!controller.signal.aborted) setError(uploadError);
      return null;
    } finally {
      setProgress(null);
      dispatch(invalidateDocuments());
    }
  }

  return { uploadFile, cancelUpload: () => controllerRef.current.abort(), progress, error };
}
