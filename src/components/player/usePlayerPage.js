import { useMemo } from 'react';
import { useApp } from '../../context/appContext';
import { buildPlayerPage } from '../../utils/playerPage';

// Built once for an opening, so that no redraw reloads the player.
export function usePlayerPage(opening) {
  const { services } = useApp();
  return useMemo(() => {
    const { id, videoId, startSec, isKid } = opening;
    const { origin, scriptUrl } = services.platform.player;
    const { language } = services.device.locale();
    return {
      html: buildPlayerPage({ opening: id, videoId, startSec, isKid, origin, scriptUrl, language }),
      baseUrl: origin,
    };
  }, [opening, services]);
}
