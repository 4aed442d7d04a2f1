import { createStore, get, set } from 'idb-keyval';
import { Problem } from '../utils/problem';

const database = createStore('channel-feed-reader-folder', 'values');
const MODE = { mode: 'readwrite' };

// A browser asks again after a restart, and only in answer to a press such as "Sync now".
async function openFolder() {
  const folder = await get('folder', database);
  const isGranted =
    (await folder?.queryPermission(MODE)) === 'granted' ||
    (navigator.userActivation?.isActive && (await folder?.requestPermission(MODE)) === 'granted');
  if (!isGranted) throw new Problem('syncPermission');
  return folder;
}

export const syncFolderService = {
  kind: window.showDirectoryPicker ? 'folder' : 'none',
  async choose() {
    const folder = await window.showDirectoryPicker(MODE).catch(() => null);
    if (!folder) return null;
    await set('folder', folder, database);
    return folder.name || '/';
  },
  isOnDevice: () => false,
  list: async () => Array.fromAsync((await openFolder()).keys()),
  remove: async (folderName, name) => (await openFolder()).removeEntry(name),
  async read(folderName, name) {
    const folder = await openFolder();
    try {
      return await (await (await folder.getFileHandle(name)).getFile()).text();
    } catch (error) {
      if (error.name === 'NotFoundError') return null;
      throw error;
    }
  },
  async write(folderName, name, text) {
    const file = await (await openFolder()).getFileHandle(name, { create: true });
    const stream = await file.createWritable();
    await stream.write(text);
    await stream.close();
  },
};
