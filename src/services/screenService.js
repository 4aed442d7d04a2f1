import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import ExpoPip from 'expo-pip';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { createVideoPlayer } from 'expo-video';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

const AWAKE_TAG = 'player';
const hasBackgroundAudio = () => Constants.expoConfig.extra.backgroundAudio;
const hasActivityPip = () => Platform.OS === 'android' && Boolean(requireOptionalNativeModule('ExpoPip'));

// What the Player asks of the system. Each `hold…` gives the function that lets go.
export const screenService = {
  // 'embed' is WebKit's, for the video alone, and needs the background audio mode. 'activity' shrinks the whole app.
  pipKind: () =>
    Platform.OS === 'ios' && hasBackgroundAudio() ? 'embed' : hasActivityPip() ? 'activity' : null,
  tvKind: () => (Platform.OS === 'ios' ? 'airPlay' : 'cast'),
  playsInBackground: hasBackgroundAudio,
  enterPip: () => ExpoPip.enterPipMode({ width: 16, height: 9 }),
  watchPip(onChange) {
    if (!hasActivityPip()) return noop;
    const subscription = ExpoPip.addEventListener('onPipModeChange', ({ isInPipMode }) =>
      onChange(isInPipMode),
    );
    return () => subscription.remove();
  },
  openCastSettings: () => startActivityAsync(ActivityAction.CAST_SETTINGS),
  holdAwake() {
    activateKeepAwakeAsync(AWAKE_TAG).catch(noop);
    return () => deactivateKeepAwake(AWAKE_TAG).catch(noop);
  },
  holdLandscape() {
    lockAsync(OrientationLock.LANDSCAPE).catch(noop);
    return () => unlockAsync().catch(noop);
  },
  // A player with no source plays nothing, so it never takes the sound from the embed. It only sets the audio mode.
  holdBackgroundAudio() {
    if (!hasBackgroundAudio()) return noop;
    const player = createVideoPlayer(null);
    player.staysActiveInBackground = true;
    return () => player.release();
  },
};
