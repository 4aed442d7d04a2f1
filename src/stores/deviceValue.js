import { createStore } from 'zustand/vanilla';

// A small store that belongs to this device alone, kept under one key and never synced.
export function createDeviceValue(vault, name, initial, isValid) {
  const key = `device/${name}`;
  const store = createStore(() => initial);
  return {
    store,
    get: store.getState,
    async load() {
      const [value] = await vault.read([key], isValid);
      if (value) store.setState(value);
      return Boolean(value);
    },
    // Gives whether it reached the disk.
    set(changes) {
      store.setState(changes);
      vault.write(key, store.getState);
      return vault.isSaved(key);
    },
    isUnreadable: () => vault.hasUnreadable(key),
  };
}
