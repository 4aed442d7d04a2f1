import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import noop from 'lodash/noop';

// A page cannot reach the video inside the embed, so PiP and casting are left to the browser's own menu.
export const screenService = {
  pipKind: () => null,
  tvKind: () => null,
  playsInBackground: () => true,
  watchPip: () => noop,
  holdAwake() {
    const held = activateKeepAwakeAsync();
    held.catch(noop);
    return () => held.then(() => deactivateKeepAwake()).catch(noop);
  },
  holdAutoPip: () => noop,
  holdLandscape: () => noop,
  holdBackgroundAudio: () => noop,
  setAppearance: noop,
};
