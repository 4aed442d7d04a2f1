import NetInfo from '@react-native-community/netinfo';
import { startActivityAsync } from 'expo-intent-launcher';
import ExpoPip from 'expo-pip';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { shareAsync } from 'expo-sharing';
import { createVideoPlayer } from 'expo-video';
import { Linking, Platform, Share } from 'react-native';
import { deviceService } from './deviceService';
import { endpoints } from './endpoints';
import { fileService } from './fileService';
import { networkService } from './networkService';
import { screenService } from './screenService';
import { syncFolderService } from './syncFolderService';

const mockExtra = { appId: 'App.Example', backgroundAudio: true };
const mockFiles = new Map();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: (listener) => listener({ isConnected: false }),
}));
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { CAST_SETTINGS: 'android.settings.CAST_SETTINGS' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-pip', () => ({ enterPipMode: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  OrientationLock: { LANDSCAPE: 5 },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  // As on Android, only the "wt" mode shortens a file.
  const fileAt = (name) => ({
    uri: `file:///${name}`,
    create: () => mockFiles.set(name, ''),
    write: (text) => mockFiles.set(name, text + mockFiles.get(name).slice(text.length)),
    text: async () => mockFiles.get(name),
    open: (mode) => ({
      writeBytes: (bytes) => mode === 'wt' && mockFiles.set(name, Buffer.from(bytes).toString()),
      close() {},
    }),
  });
  function Directory() {
    return {
      exists: true,
      info: () => ({ files: [...mockFiles.keys()] }),
      list: () => [...mockFiles.keys()].map(fileAt),
      createFile: fileAt,
    };
  }
  function File(folder, name) {
    return fileAt(name);
  }
  return { Directory, File, Paths: {}, FileMode: { Truncate: 'wt' } };
});
jest.mock('react-native-cloud-storage', () => ({
  CloudStorageProvider: { ICloud: 'icloud' },
  CloudStorageScope: { Documents: 'documents' },
  CloudStorage: function CloudStorage(provider) {
    return {
      isCloudAvailable: async () => provider === 'icloud',
      triggerSync: () => Promise.reject(new Error('ERR_FILE_NOT_DOWNLOADABLE')),
      exists: async (path) => path === '/' || mockFiles.has(path.slice(1)),
      readFile: async (path) => mockFiles.get(path.slice(1)),
      writeFile: async (path, text) => mockFiles.set(path.slice(1), text),
    };
  },
}));

beforeEach(() => mockFiles.clear());

test('phones go straight to YouTube, and name the app as the player’s origin', () => {
  expect(endpoints()).toMatchObject({ base: 'https://www.youtube.com', playerOrigin: 'https://app.example' });
});

test('the network is watched without pinging anyone', () => {
  const onChange = jest.fn();
  networkService.watch(onChange);
  expect([NetInfo.configure.mock.calls[0][0].reachabilityShouldRun(), onChange.mock.calls]).toEqual([
    false,
    [[false]],
  ]);
});

test('PiP, cast settings and landscape', () => {
  screenService.enterPip();
  screenService.openCastSettings();
  screenService.holdLandscape()();
  expect(ExpoPip.enterPipMode).toHaveBeenCalledWith({ width: 16, height: 9 });
  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.CAST_SETTINGS');
  expect([lockAsync.mock.calls, unlockAsync.mock.calls, screenService.tvKind()]).toEqual([
    [[5]],
    [[]],
    Platform.OS === 'ios' ? 'airPlay' : 'cast',
  ]);
});

test('background audio uses a player that never plays, unless the config turns it off', () => {
  const player = { release: jest.fn() };
  createVideoPlayer.mockReturnValue(player);
  screenService.holdBackgroundAudio()();
  mockExtra.backgroundAudio = false;
  screenService.holdBackgroundAudio()();
  expect([
    createVideoPlayer.mock.calls,
    player.staysActiveInBackground,
    player.release.mock.calls.length,
  ]).toEqual([[[null]], true, 1]);
  expect(screenService.pipKind()).not.toBe('embed');
});

test('links are shared and opened through the system, and only web links', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await Promise.all([
    deviceService.shareLink('https://a.test'),
    deviceService.openLink('tel:123'),
    deviceService.openLink('https://a.test'),
  ]);
  expect(share).toHaveBeenCalledWith({ [Platform.OS === 'ios' ? 'url' : 'message']: 'https://a.test' });
  expect(open.mock.calls).toEqual([['https://a.test']]);
});

test('an export is written and then shared', async () => {
  await fileService.share('Me.opml', '<opml/>');
  expect([mockFiles.get('Me.opml'), shareAsync.mock.calls[0][0]]).toEqual(['<opml/>', 'file:///Me.opml']);
});

test('the sync file can be missing, and can shrink', async () => {
  mockFiles.set('other.txt', 'other');
  expect(await syncFolderService.read('folder', 'sync.json')).toBeNull();
  await syncFolderService.write('folder', 'sync.json', 'a long text');
  await syncFolderService.write('folder', 'sync.json', 'é');
  expect(await syncFolderService.read('folder', 'sync.json')).toBe('é');
});

test('only on iOS, a placeholder means that the file is still downloading', async () => {
  mockFiles.set('.sync.json.icloud', '');
  expect(await syncFolderService.read('folder', 'sync.json').catch((error) => error.code)).toBe(
    Platform.OS === 'ios' ? 'syncDownloading' : null,
  );
});
