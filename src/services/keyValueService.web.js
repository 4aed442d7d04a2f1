import { createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';

const NAME = 'channel-feed-reader';
const database = createStore(NAME, 'values');

export const keyValueService = {
  keys: () => keys(database),
  get: (name) => get(name, database),
  getMany: (names) => getMany(names, database),
  setMany: (entries) => setMany(entries, database),
  removeMany: (names) => delMany(names, database),
  // Two tabs would overwrite each other's shards, so the newest takes over and tells the others.
  claim(onLost) {
    const channel = new BroadcastChannel(NAME);
    channel.onmessage = onLost;
    channel.postMessage('claimed');
    return () => channel.close();
  },
};
