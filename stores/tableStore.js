import { createStore } from 'zustand';
import { createStoredValue } from '../services/storedValue';
import { HOUR_MS } from '../utils/tashkentTime';

const TOKEN_LIFETIME_MS = 6 * HOUR_MS;

/** Returns the token that was scanned at the restaurant and has not expired, or `null`. */
export function findTableToken(tables, restaurantId, now) {
  const table = tables.find((entry) => entry.restaurantId === restaurantId);
  return table?.expiresAt > now ? table.token : null;
}

/** The scanned table codes, each kept for the next review of its restaurant. */
export function createTableStore({ adapters, durableStore }) {
  const storedTables = createStoredValue(durableStore, 'tables');

  return createStore((set, get) => {
    async function replaceTable(restaurantId, token) {
      const now = adapters.clock.now();
      const tables = get().tables.filter(
        (table) => table.restaurantId !== restaurantId && table.expiresAt > now,
      );
      if (token) tables.push({ restaurantId, token, expiresAt: now + TOKEN_LIFETIME_MS });
      set({ tables });
      // A full disk must not stop a scan; the token then lasts until the app closes.
      await storedTables.write(tables).catch(() => {});
    }

    return {
      /** @type {{restaurantId: string, token: string, expiresAt: number}[]} */
      tables: [],

      async load() {
        set({ tables: (await storedTables.read()) ?? [] });
      },

      /** A link without a `token` keeps the table that was scanned before. */
      async rememberTable(restaurantId, token) {
        if (token) await replaceTable(restaurantId, token);
      },

      forgetTable: (restaurantId) => replaceTable(restaurantId, null),
    };
  });
}
