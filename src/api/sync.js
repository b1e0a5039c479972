/** @returns {Promise<import('./schema').components['schemas']['SyncResponse']>} */
export function postSync(apiClient, { cursor, mutations }) {
  return apiClient.request({
    method: 'POST',
    url: '/sync',
    data: {
      cursor,
      mutations: mutations.map(({ id, entity, key, fields, editedAtMs }) => ({
        id,
        entity,
        key,
        fields,
        editedAt: new Date(editedAtMs).toISOString(),
      })),
    },
  });
}
