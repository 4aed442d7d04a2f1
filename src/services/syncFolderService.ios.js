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

export const syncFolderService = {
  kind: 'iCloud',
  choose: async () => 'iCloud',
  async read(folder, name) {
    const cloud = await openDrive();
    // Asks for the newest copy, and fails for a file that iCloud has never seen.
    await cloud.triggerSync(`/${name}`).catch(noop);
    if (await cloud.exists(`/${name}`)) return cloud.readFile(`/${name}`);
    // A file that is not downloaded yet has a placeholder, and must not be taken for a missing one.
    if (await cloud.exists(`/.${name}.icloud`)) throw new Problem('syncDownloading');
    return null;
  },
  async write(folder, name, text) {
    const cloud = await openDrive();
    if (!(await cloud.exists('/'))) await cloud.mkdir('/');
    await cloud.writeFile(`/${name}`, text);
  },
};
