// A photo is about 1 MB, and is often sent from a viewing with a weak signal.
const UPLOAD_TIMEOUT_MS = 120000;

export const getPhotoUrl = (photoId) => `/photos/${photoId}`;

/**
 * Repeating an upload with the same `id` is safe.
 *
 * @returns {Promise<import('./schema').components['schemas']['PhotoRecord']>}
 */
export function postPhoto(apiClient, { id, propertyId, filePart, signal }) {
  const data = new FormData();
  data.append('id', id);
  data.append('propertyId', propertyId);
  data.append('file', filePart);
  return apiClient.request({
    method: 'post',
    url: '/photos',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
  });
}
