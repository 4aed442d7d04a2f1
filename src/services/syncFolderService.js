import { Directory, FileMode } from 'expo-file-system';
import { Problem } from '../utils/problem';

// A cloud provider's addresses are opaque, so a file's name comes only from its folder's info, in the same order.
function find(directory, name) {
  if (!directory.exists) throw new Problem('syncPermission');
  const names = directory.info().files;
  const files = directory.list();
  if (names.length !== files.length) throw new Problem('syncUnreachable');
  return files[names.indexOf(name)];
}

// Android: a folder that the person picks, to which the app keeps access across restarts.
export const syncFolderService = {
  kind: 'folder',
  choose: () =>
    Directory.pickDirectoryAsync().then(
      (directory) => directory.uri,
      () => null,
    ),
  read: async (folder, name) => (await find(new Directory(folder), name)?.text()) ?? null,
  async write(folder, name, text) {
    const directory = new Directory(folder);
    const file = find(directory, name) ?? directory.createFile(name, 'application/json');
    // File.write opens with "w", which leaves the tail of a longer file in place on Android 10 and later.
    const handle = file.open(FileMode.Truncate);
    try {
      handle.writeBytes(new TextEncoder().encode(text));
    } finally {
      handle.close();
    }
  },
};
