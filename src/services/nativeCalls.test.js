import NetInfo from '@react-native-community/netinfo';
import { startActivityAsync } from 'expo-intent-launcher';
import ExpoPip from 'expo-pip';
import { lockAsync, unlockAsync } from 'expo-screen-orientation';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, Share } from 'react-native';
import { deviceService } from './deviceService';
import { endpoints } from './endpoints';
import { fileService } from './fileService';
import { networkService } from './networkService';
import { screenService } from './screenService';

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
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: function File(folder, name) {
    return { uri: `file:///${name}`, create() {}, write: (text) => mockFiles.set(name, text) };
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
