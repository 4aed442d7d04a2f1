import { useEffect } from 'react';
import { PLAYER_STATE } from '../../config/platform';
import { useApp, useAppState } from '../../context/appContext';

// Keeps the system in step with the Player: the screen awake and turned, the audio mode, and PiP.
export function usePlayerSystem(isFocused) {
  const { player, services } = useApp();
  const { screen } = services;
  const { isPlaying, isFullScreen, isSeen } = useAppState(({ presence }) => {
    const state = player.store.getState();
    const isInFront = presence.get().isForeground || state.isInPip || screen.playsInBackground();
    return {
      isPlaying: state.state === PLAYER_STATE.playing,
      isFullScreen: state.isFullScreen,
      isSeen: isInFront && isFocused,
    };
  });
  const staysAwake = isPlaying || isFullScreen;

  useEffect(() => holding(() => screen.holdBackgroundAudio()), [screen]);
  useEffect(
    () => holding(() => screen.watchPip((isInPip) => player.store.setState({ isInPip }))),
    [screen, player],
  );
  useEffect(() => holding(() => staysAwake && screen.holdAwake()), [screen, staysAwake]);
  useEffect(() => holding(() => isFullScreen && screen.holdLandscape()), [screen, isFullScreen]);
  useEffect(() => {
    if (isPlaying && !isSeen) player.command('pause');
  }, [player, isPlaying, isSeen]);
}

// The video plays on in a build that lacks one of these native modules.
function holding(hold) {
  try {
    const release = hold();
    return () => void (release && release());
  } catch {
    return undefined;
  }
}
