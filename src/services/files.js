import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** @typedef {{uri: string, name: string, mimeType: string}} LocalFile */

// Characters that a file system or a URI gives a meaning to, and a leading dot. expo-file-system
// leaves brackets and carets unescaped, and Android's `URI.create` then throws.
const UNSAFE_NAME_CHARACTERS = /[/\\:*?"<>|#%[\]^]|^\./g;
// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_NAME_CODE_POINTS = 60;

const getUserDirectory = (userId) => new Directory(Paths.document, 'users', userId);
const getStoredFile = ({ userId, name }) => new File(getUserDirectory(userId), name);

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Returns an unused cache location that keeps `name`, because share sheets show it. */
export function createCacheFile(name) {
  const directory = new Directory(Paths.cache, 'downloads', randomUUID());
  directory.create({ intermediates: true });
  const shortName = [...name].slice(-MAX_NAME_CODE_POINTS).join('');
  return new File(directory, shortName.replace(UNSAFE_NAME_CHARACTERS, '_'));
}

export const files = {
  getSizeBytes: async (uri) => new File(uri).size,

  /** @returns {Promise<Uint8Array>} */
  async readLeadingBytes(uri, byteCount) {
    const handle = new File(uri).open();
    try {
      return handle.readBytes(Math.min(byteCount, handle.size));
    } finally {
      handle.close();
    }
  },

  /** Returns the value to append to a `FormData` for the `LocalFile`. */
  createFormPart: async ({ uri, name, mimeType }) => ({ uri, name, type: mimeType }),

  /** Downloads an `apiClient.getFileSource` result to the cache, and returns its local URI. */
  async download({ uri, headers }, name) {
    return (await File.downloadFileAsync(uri, createCacheFile(name), { headers })).uri;
  },

  /** Copies `uri` to storage that survives a restart. */
  async storeFile({ userId, name, uri }) {
    getUserDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(uri).copy(getStoredFile({ userId, name }));
  },

  /** Returns null when the file is gone. iOS moves the app's directory, so never store this URI. */
  async getStoredFileUri({ userId, name }) {
    const file = getStoredFile({ userId, name });
    return file.exists ? file.uri : null;
  },

  deleteStoredFile: async ({ userId, name }) => deleteIfExists(getStoredFile({ userId, name })),

  deleteStoredFiles: async (userId) => deleteIfExists(getUserDirectory(userId)),

  /** Deletes downloads, the pickers' copies and cached pictures, which can all be private. */
  async clearCache() {
    for (const name of ['downloads', 'DocumentPicker', 'ImagePicker', 'ImageManipulator']) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
