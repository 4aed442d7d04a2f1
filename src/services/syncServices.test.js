import { counts, Directory, File, files } from '../../test/fakeFileSystem';
import { SYNC_FILE_NAME } from '../config/syncLimits';
import { syncFolderService as iCloud } from './syncFolderService.ios.js';
import { syncFolderService as android } from './syncFolderService.js';
import { systemBackupService } from './systemBackupService';

const mockDrive = new Map();
const mockDownloads = [];

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => require('../../test/fakeFileSystem'));
jest.mock('react-native-cloud-storage', () => ({
  CloudStorageProvider: { ICloud: 'icloud' },
  CloudStorageScope: { Documents: 'documents' },
  CloudStorage: function CloudStorage(provider) {
    return {
      isCloudAvailable: async () => provider === 'icloud',
      async triggerSync(path) {
        if (!mockDrive.has(path)) throw new Error('ERR_FILE_NOT_DOWNLOADABLE');
        mockDownloads.push(path);
      },
      exists: async (path) => path === '/' || mockDrive.has(path),
      readdir: async () => [...mockDrive.keys()].map((path) => path.slice(1)),
      readFile: async (path) => mockDrive.get(path),
      writeFile: async (path, text) => mockDrive.set(path, text),
    };
  },
}));

const CLOUD = 'content://org.cloud.documents/tree/7/';
const LOCAL = 'content://com.android.externalstorage.documents/tree/primary/';

beforeEach(() => files.clear());

test.each([
  [CLOUD, false],
  [LOCAL, true],
])(
  'in the folder %s the file can be missing and can shrink, and is looked for once',
  async (place, isOnDevice) => {
    new Directory(place).createFile('other.txt');
    expect(await android.read(place, SYNC_FILE_NAME)).toBeNull();
    await android.write(place, SYNC_FILE_NAME, '["a long téxt"]');
    await android.read(place, SYNC_FILE_NAME);
    counts.folderInfo = 0;
    await android.write(place, SYNC_FILE_NAME, '["é"]');
    expect(JSON.parse(await android.read(place, SYNC_FILE_NAME))).toEqual(['é']);
    expect([counts.folderInfo, files.size, android.isOnDevice(place)]).toEqual([0, 2, isOnDevice]);
  },
);

test('a conflicted copy in a folder can be listed and removed', async () => {
  new Directory(LOCAL).createFile('copy 2.json');
  expect(await android.list(LOCAL)).toEqual(['copy 2.json']);
  await android.remove(LOCAL, 'copy 2.json');
  expect(files.size).toBe(0);
});

test('a picked file is written in place, its damaged bytes stay on the device, and losing it is said', async () => {
  const place = 'content://com.cloud/document/41';
  new File(place).create();
  await android.write(place, SYNC_FILE_NAME, 'whole');
  await android.write(place, 'aside.json', 'damaged');
  expect([await android.read(place, SYNC_FILE_NAME), await android.list(place), [...files.keys()]]).toEqual([
    'whole',
    [],
    [place, 'file:///documents/aside.json'],
  ]);
  files.clear();
  for (const lost of [place, 'content://revoked/'])
    await expect(android.read(lost, SYNC_FILE_NAME)).rejects.toMatchObject({ code: 'syncPermission' });
});

test('on iCloud a placeholder is asked for, and is listed by its file’s name', async () => {
  expect(await iCloud.read('iCloud', 'sync.json')).toBeNull();
  mockDrive.set('/.sync.json.icloud', '');
  await expect(iCloud.read('iCloud', 'sync.json')).rejects.toMatchObject({ code: 'syncDownloading' });
  expect([mockDownloads, await iCloud.list()]).toEqual([['/.sync.json.icloud'], ['sync.json']]);
  await iCloud.write('iCloud', 'sync.json', 'é');
  expect(await iCloud.read('iCloud', 'sync.json')).toBe('é');
});

test('the system’s copy replaces the last, inside the folder that Android backs up', async () => {
  for (const text of ['first', 'next']) await systemBackupService.write('latest.json', text);
  expect([[...files.keys()], await systemBackupService.read('latest.json')]).toEqual([
    ['file:///documents/backup/latest.json'],
    'next',
  ]);
});
