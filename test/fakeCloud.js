// A cloud folder. While it `isDelayed`, each phone reads and writes a copy of its own until that is `deliver`ed.
export const createCloud = () => ({ files: new Map(), isDown: false, isDelayed: false, bytesWritten: 0 });

function createSyncFolder(cloud, phoneName) {
  // What was last delivered to this phone, and what it has made of that.
  let [delivered, own] = [new Map(), new Map()];
  const reaching =
    (action) =>
    async (place, ...args) => {
      if (cloud.isDown) throw new Error('Down');
      return action(cloud.isDelayed ? own : cloud.files, ...args);
    };
  return {
    kind: 'folder',
    choose: async () => 'folder',
    isOnDevice: () => false,
    list: reaching((files) => [...files.keys()]),
    read: reaching((files, name) => files.get(name) ?? null),
    write: reaching((files, name, text) => {
      cloud.bytesWritten += Buffer.byteLength(text);
      files.set(name, text);
    }),
    remove: reaching((files, name) => files.delete(name)),
    // Where both have changed a file, this phone's save 'wins', 'loses', or becomes a conflicted 'copy'.
    deliver(onClash = 'copy') {
      for (const name of new Set([...delivered.keys(), ...own.keys()])) {
        const text = own.get(name);
        if (text === delivered.get(name)) continue;
        if (text === undefined) cloud.files.delete(name);
        else if (cloud.files.get(name) === delivered.get(name) || onClash === 'wins')
          cloud.files.set(name, text);
        else if (onClash === 'copy')
          cloud.files.set(name.replace('.json', ` (${phoneName}'s conflicted copy).json`), text);
      }
      [delivered, own] = [new Map(cloud.files), new Map(cloud.files)];
    },
  };
}

function createSystemBackup() {
  const files = new Map();
  return {
    files,
    has: async (name) => files.has(name),
    read: async (name) => files.get(name),
    write: async (name, text) => files.set(name, text),
    move: async (from, to) => files.set(to, files.get(from)).delete(from),
    remove: async (name) => files.delete(name),
  };
}

// The services that sync and backup use, for one phone.
export const createSyncServices = (cloud, phoneName) => ({
  syncFolder: createSyncFolder(cloud, phoneName),
  systemBackup: createSystemBackup(),
});
