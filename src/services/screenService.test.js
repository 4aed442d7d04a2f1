import ExpoPip from 'expo-pip';
import { createVideoPlayer } from 'expo-video';
import { Appearance, Platform } from 'react-native';
import { screenService } from './screenService';

const mockExtra = {};

jest.mock('expo', () => ({ requireOptionalNativeModule: () => ({}) }));
jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-pip', () => ({ enterPipMode: jest.fn(), setPictureInPictureParams: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({}));

const isApple = Platform.OS === 'ios';
const setApiLevel = (level) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
const autoPipCalls = () => ExpoPip.setPictureInPictureParams.mock.calls.map(([params]) => params);

beforeEach(() => {
  jest.resetAllMocks();
  mockExtra.backgroundAudio = true;
  setApiLevel(31);
});

test('background audio uses a player that never plays, on iOS alone', () => {
  const player = { release: jest.fn() };
  createVideoPlayer.mockReturnValue(player);
  screenService.holdBackgroundAudio()();
  expect(createVideoPlayer.mock.calls).toEqual(isApple ? [[null]] : []);
  expect(player.release).toHaveBeenCalledTimes(isApple ? 1 : 0);
  expect([screenService.playsInBackground(), Boolean(player.staysActiveInBackground)]).toEqual([
    isApple,
    isApple,
  ]);
});

test('on Android 12, leaving the app enters PiP only while that is held', () => {
  const release = screenService.holdAutoPip();
  const entering = (autoEnterEnabled) => ({ width: 16, height: 9, autoEnterEnabled });
  expect(autoPipCalls()).toEqual(isApple ? [] : [entering(true)]);
  release();
  expect(autoPipCalls()).toEqual(isApple ? [] : [entering(true), entering(false)]);
});

test('Android 11 is not asked to enter PiP by itself', () => {
  setApiLevel(30);
  screenService.holdAutoPip()();
  expect(autoPipCalls()).toEqual([]);
});

test('a build without background audio plays nothing after leaving', () => {
  mockExtra.backgroundAudio = false;
  screenService.holdAutoPip()();
  screenService.holdBackgroundAudio()();
  expect([autoPipCalls(), createVideoPlayer.mock.calls]).toEqual([[], []]);
  expect([screenService.playsInBackground(), screenService.pipKind()]).toEqual([
    false,
    isApple ? null : 'activity',
  ]);
});

test('a device without PiP does not crash', () => {
  for (const call of [ExpoPip.enterPipMode, ExpoPip.setPictureInPictureParams]) {
    call.mockImplementation(() => {
      throw new Error('Device doesn’t support picture-in-picture mode.');
    });
  }
  expect(() => screenService.holdAutoPip()()).not.toThrow();
  expect(screenService.enterPip()).toBe(false);
});

test('the appearance is handed to the system', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  ['dark', 'light', 'system'].forEach((appearance) => screenService.setAppearance(appearance));
  expect(setColorScheme.mock.calls).toEqual([['dark'], ['light'], ['unspecified']]);
});
