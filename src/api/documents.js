import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

// 20 MB takes about five minutes at 0.5 Mbit/s.
const UPLOAD_TIMEOUT_MS = 360000;

export const getDocumentFileUrl = (documentId) => `/documents/${documentId}/file`;

/**
 * `fields` are `id`, `name`, and `stageIndex` or `threadId`. Repeating an `id` is safe.
 *
 * @returns {Promise<Schemas['DocumentSummary']>}
 */
export function postDocument(apiClient, { fields, filePart, signal, onProgress }) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, String(value));
  data.append('file', filePart);
  return apiClient.request({
    method: 'post',
    url: '/documents',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}

export const documentsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Documents'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Returns `Schemas['DocumentList']`. */
      getDocuments: build.query({
        query: () => ({ url: '/documents' }),
        providesTags: ['Documents'],
      }),
      updateDocument: build.mutation({
        query: ({ id, ...data }) => ({ method: 'patch', url: `/documents/${id}`, data }),
        invalidatesTags: ['Documents'],
      }),
      deleteDocument: build.mutation({
        query: (id) => ({ method: 'delete', url: `/documents/${id}` }),
        invalidatesTags: ['Documents'],
      }),
    }),
  });

export const invalidateDocuments = () => documentsApi.util.invalidateTags(['Documents']);

export const { useGetDocumentsQuery, useUpdateDocumentMutation, useDeleteDocumentMutation } =
  documentsApi;
