/** The part of AsyncStorage that the app uses, in memory. `entries` is its content. */
export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, text) => entries.set(key, text),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key)]),
    multiSet: jest.fn(async (pairs) => pairs.forEach(([key, text]) => entries.set(key, text))),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
}
