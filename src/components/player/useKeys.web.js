import { useEffect } from 'react';
import { SKIP_SEC } from '../../config/limits';
import { useApp } from '../../context/appContext';

export function useKeys(isActive) {
  const { player } = useApp();
  useEffect(() => {
    if (!isActive) return undefined;
    const actions = new Map([
      [' ', player.togglePlay],
      ['ArrowLeft', () => player.skip(-SKIP_SEC)],
      ['ArrowRight', () => player.skip(SKIP_SEC)],
    ]);
    function onKey(event) {
      const isTaken =
        event.target.closest?.('input, textarea') || event.altKey || event.ctrlKey || event.metaKey;
      if (isTaken || !actions.has(event.key)) return;
      // Space would otherwise also press whichever button has the focus. Enter still does.
      event.preventDefault();
      event.stopPropagation();
      actions.get(event.key)();
    }
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [isActive, player]);
}
