import { Directory, File, Paths } from 'expo-file-system';
import { SYNC_FILE_NAME } from '../config/syncLimits';
import { Problem } from '../utils/problem';
import { keyValueService } from './keyValueService';

// Android. The place is the address of a picked folder or, since most clouds offer no folders, of the picked file
// itself. The app keeps access to either across restarts.

const isFolder = (place) => place.endsWith('/');
const OWN_STORAGE = /^content:\/\/com\.android\.(?:externalstorage|providers\.\w+)\.documents\//;

function reachable(entry) {
  if (!entry.exists) throw new Problem('syncPermission');
  return entry;
}

const filesIn = (place) =>
  reachable(new Directory(place))
    .list()
    .filter((entry) => entry instanceof File);

// A cloud provider's addresses are opaque, so there a name comes only from the folder's info, in the same order.
// That adds up the size of everything inside, so the address that it gives is remembered.
async function findSyncFile(place) {
  const key = `syncFileIn/${place}`;
  const address = await keyValueService.get(key);
  if (address && new File(address).exists) return new File(address);
  const directory = reachable(new Directory(place));
  const entries = directory.list();
  const hasPlainNames = OWN_STORAGE.test(place);
  const names = hasPlainNames ? entries.map(({ name }) => name) : directory.info().files;
  if (names.length !== entries.length) throw new Problem('syncUnreachable');
  const file = entries[names.indexOf(SYNC_FILE_NAME)];
  if (file) await keyValueService.setMany([[key, file.uri]]);
  return file;
}

// Nothing can be put beside a picked file, so any other is on the device.
async function find(place, name) {
  if (name === SYNC_FILE_NAME) return isFolder(place) ? findSyncFile(place) : reachable(new File(place));
  return isFolder(place) ? filesIn(place).find((file) => file.name === name) : new File(Paths.document, name);
}

export const syncFolderService = {
  kind: 'fileOrFolder',
  async choose(how) {
    if (how === 'file') return (await File.pickFileAsync({ mimeTypes: ['*/*'] })).result?.uri ?? null;
    return Directory.pickDirectoryAsync().then(
      (directory) => directory.uri,
      () => null,
    );
  },
  isOnDevice: (place) => OWN_STORAGE.test(place),
  list: async (place) => (isFolder(place) ? filesIn(place).map(({ name }) => name) : []),
  read: async (place, name) => (await find(place, name))?.text() ?? null,
  // Only `write` closes its descriptor, which is what makes a provider upload. It may leave the tail of a longer file
  // in place, so spaces cover that.
  async write(place, name, text) {
    const file = (await find(place, name)) ?? new Directory(place).createFile(name, 'application/json');
    const sizeBefore = file.exists ? (await file.bytes()).length : 0;
    file.write(text + ' '.repeat(Math.max(0, sizeBefore - new TextEncoder().encode(text).length)));
  },
  remove: async (place, name) => (await find(place, name))?.delete(),
};
