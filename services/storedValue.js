/**
 * One JSON value in the key-value store, saved with its schema version.
 *
 * Version 1 has no migrations. To change the format, append a function that converts a value of
 * the previous version.
 */
export function createStoredValue(keyValueStore, key, migrations = []) {
  const version = migrations.length + 1;

  return {
    /** Resolves to `null` when the value is absent or corrupt. Rejects when the store fails. */
    async read() {
      const text = await keyValueStore.getItem(key);
      const record = parseRecord(text);
      if (!record?.version) return null;
      const pendingMigrations = migrations.slice(record.version - 1);
      return pendingMigrations.reduce((value, migrate) => migrate(value), record.value);
    },
    write: (value) => keyValueStore.setItem(key, JSON.stringify({ version, value })),
    remove: () => keyValueStore.removeItem(key),
  };
}

function parseRecord(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
