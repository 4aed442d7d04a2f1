import { useMemo } from 'react';
import { useApp } from '../../context/appContext';
import { buildPlayerPage } from '../../utils/player/playerPage';

// Built once for a play session, so that no redraw reloads the player.
export function usePlayerPage(playSession) {
  const { services } = useApp();
  return useMemo(() => {
    const { id, videoId, startSec, isKid, allowance } = playSession;
    const { origin, scriptUrl } = services.platform.player;
    const playsInBackground = services.screen.playsInBackground();
    const { language } = services.device.locale();
    return {
      html: buildPlayerPage({
        playSession: id,
        videoId,
        startSec,
        isKid,
        origin,
        scriptUrl,
        language,
        allowance,
        playsInBackground,
      }),
      baseUrl: origin,
    };
  }, [playSession, services]);
}
