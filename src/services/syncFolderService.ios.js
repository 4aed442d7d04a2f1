import noop from 'lodash/noop';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';
import { Problem } from '../utils/problem';

// iOS forgets a picked folder at the next launch, so this is the app's own folder in iCloud Drive.
let drive;
async function openDrive() {
  drive ??= new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.Documents });
  if (!(await drive.isCloudAvailable())) throw new Problem('syncSignedOut');
  return drive;
}

// A file that is not downloaded yet has a placeholder in its stead.
const placeholderOf = (name) => `.${name}.icloud`;
const PLACEHOLDER = /^\.(.+)\.icloud$/;

export const syncFolderService = {
  kind: 'iCloud',
  choose: async () => 'iCloud',
  isOnDevice: () => false,
  async list() {
    const cloud = await openDrive();
    const names = (await cloud.exists('/')) ? await cloud.readdir('/') : [];
    return names.map((name) => name.replace(PLACEHOLDER, '$1'));
  },
  async read(folder, name) {
    const cloud = await openDrive();
    // Asks for the newest copy, and fails for a name that iCloud has never seen.
    for (const asked of [name, placeholderOf(name)]) await cloud.triggerSync(`/${asked}`).catch(noop);
    if (await cloud.exists(`/${name}`)) return cloud.readFile(`/${name}`);
    if (await cloud.exists(`/${placeholderOf(name)}`)) throw new Problem('syncDownloading');
    return null;
  },
  remove: async (folder, name) => (await openDrive()).unlink(`/${name}`),
  async write(folder, name, text) {
    const cloud = await openDrive();
    if (!(await cloud.exists('/'))) await cloud.mkdir('/');
    await cloud.writeFile(`/${name}`, text);
  },
};
