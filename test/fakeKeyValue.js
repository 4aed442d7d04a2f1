const VALUE_MAX = 2 * 1024 * 1024;

// AsyncStorage at its worst: Android's size limits with iOS's batches, which can stop between any two keys.
// `capacity` fills it, `writesLeft` kills the process, and `badRows` fail any read that includes them.
export function createFakeKeyValue() {
  const disk = {
    values: new Map(),
    capacity: 1024 ** 3,
    writesLeft: Infinity,
    badRows: new Set(),
    bytesWritten: 0,
  };
  let used = 0;
  let batch = null;

  function write(key, value) {
    if (disk.writesLeft-- <= 0) throw new Error('Killed');
    const growth = (value?.length ?? 0) - (disk.values.get(key)?.length ?? 0);
    if (growth > 0 && used + growth > disk.capacity) throw new Error('database or disk is full');
    used += growth;
    if (value === undefined) return disk.values.delete(key);
    disk.bytesWritten += Buffer.byteLength(value);
    return disk.values.set(key, value);
  }
  function read(key) {
    const value = disk.values.get(key);
    if (disk.badRows.has(key) || (value && Buffer.byteLength(value) > VALUE_MAX))
      throw new Error('Row too big');
    return value;
  }

  return Object.assign(disk, {
    keys: async () => [...disk.values.keys()],
    get: async (key) => read(key),
    // Every call of one tick is sent as one, and they fail together.
    async getMany(keys) {
      const together = (batch ??= []);
      together.push(...keys);
      await null;
      batch = null;
      together.forEach(read);
      return keys.map(read);
    },
    setMany: async (entries) => entries.forEach(([key, value]) => write(key, value)),
    removeMany: async (keys) => keys.forEach((key) => write(key, undefined)),
    claim: () => () => {},
    keyWith: (text) => [...disk.values].find(([, value]) => value.includes(text))?.[0],
  });
}
