import { isObject } from '../../utils/validators';

// Keeps a small store under one key. It belongs to this device alone, and is never synced.
export function keepOnDevice(store, storage, name, isValid) {
  const key = `device/${name}`;
  // Only what was read or set is written, so a default never replaces a value that could not be read.
  let stored = {};
  return {
    store,
    get: store.getState,
    async load() {
      const isWhole = (value) => isObject(value) && isValid({ ...store.getInitialState(), ...value });
      const [value] = await storage.read([key], isWhole);
      stored = { ...value };
      if (value) store.setState(value);
    },
    // Gives whether it reached the disk.
    set(changes) {
      stored = { ...stored, ...changes };
      store.setState(changes);
      storage.write(key, () => stored);
      return storage.isSaved(key);
    },
    has: (field) => field in stored,
    isUnreadable: () => storage.hasUnreadable(key),
  };
}
