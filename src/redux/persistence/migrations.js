const VERSION_KEY = 'formatVersion';

/**
 * `MIGRATIONS[i]` rewrites the storage from format version `i + 1` to `i + 2`. It runs again after
 * an interruption, so it must be idempotent.
 *
 * @type {((storage: object) => Promise<void>)[]}
 */
const MIGRATIONS = [];

export async function migrateStorage(storage, migrations = MIGRATIONS) {
  const storedVersion = Number(await storage.getItem(VERSION_KEY)) || 1;
  await storage.setItem(VERSION_KEY, String(storedVersion));
  for (let version = storedVersion; version <= migrations.length; version += 1) {
    await migrations[version - 1](storage);
    await storage.setItem(VERSION_KEY, String(version + 1));
  }
}
