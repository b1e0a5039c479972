const readBlob = async (uri) => (await fetch(uri)).blob();
const openUserCache = (userId) => caches.open(`files-${userId}`);

/** Files are blob URLs, and stored files are entries of the browser's Cache Storage. */
export const files = {
  getSizeBytes: async (uri) => (await readBlob(uri)).size,

  async readLeadingBytes(uri, byteCount) {
    return new Uint8Array(await (await readBlob(uri)).slice(0, byteCount).arrayBuffer());
  },

  createFormPart: async ({ uri, name, mimeType }) =>
    new File([await readBlob(uri)], name, { type: mimeType }),

  async download({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`Download of ${uri} returned status ${response.status}`);
    return URL.createObjectURL(await response.blob());
  },

  async storeFile({ userId, name, uri }) {
    await (await openUserCache(userId)).put(`/${name}`, new Response(await readBlob(uri)));
  },

  async getStoredFileUri({ userId, name }) {
    const response = await (await openUserCache(userId)).match(`/${name}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  deleteStoredFile: async ({ userId, name }) => (await openUserCache(userId)).delete(`/${name}`),
  deleteStoredFiles: (userId) => caches.delete(`files-${userId}`),
  async clearCache() {},
};
