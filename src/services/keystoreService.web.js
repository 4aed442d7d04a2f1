import { createStore, del, get, set } from 'idb-keyval';

// A browser has no keystore. The hash is at least kept apart from the app's data.
const database = createStore('channel-feed-reader-keystore', 'values');

export const keystoreService = {
  get: async (key) => (await get(key, database)) ?? null,
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
};
