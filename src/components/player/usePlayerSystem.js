import { useEffect } from 'react';
import { PIP_GIVE_UP_MS, PIP_LAYOUT_MS } from '../../config/limits';
import { useApp, useAppState } from '../../context/appContext';

// Keeps the system in step with the Player: the screen awake and turned, the audio mode, and PiP.
export function usePlayerSystem(isFocused) {
  const { player, services } = useApp();
  const { screen } = services;
  const { isPlaying, isFullScreen, isPipAsked, isSeen } = useAppState(({ appStatus }) => {
    const state = player.store.getState();
    // The app hears that it has left before it hears that it is in PiP. If it is not, the page pauses itself.
    const mayBeInPip = screen.pipKind() === 'activity' && player.isOnlyVideo();
    return {
      isPlaying: player.isPlaying(),
      isFullScreen: state.isFullScreen,
      isPipAsked: state.isPipAsked,
      isSeen: isFocused && (appStatus.get().isForeground || mayBeInPip || screen.playsInBackground()),
    };
  });
  const entersPipOnLeaving = isFullScreen && isPlaying;
  const staysAwake = isPlaying || isFullScreen;

  useEffect(() => holding(() => screen.holdBackgroundAudio()), [screen]);
  useEffect(() => holding(() => screen.watchPip(player.setInPip)), [screen, player]);
  useEffect(() => holding(() => staysAwake && screen.holdAwake()), [screen, staysAwake]);
  useEffect(() => holding(() => isFullScreen && screen.holdLandscape()), [screen, isFullScreen]);
  useEffect(() => holding(() => entersPipOnLeaving && screen.holdAutoPip()), [screen, entersPipOnLeaving]);
  // Android draws nothing new in PiP, so the video is laid out alone first. The system may also refuse in silence.
  useEffect(() => {
    if (!isPipAsked) return undefined;
    const cancels = [
      services.clock.after(PIP_LAYOUT_MS, screen.enterPip),
      services.clock.after(PIP_GIVE_UP_MS, () => player.setPipAsked(false)),
    ];
    return () => cancels.forEach((cancel) => cancel());
  }, [services, screen, player, isPipAsked]);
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
