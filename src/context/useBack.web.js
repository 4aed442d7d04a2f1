import { useEffect, useEffectEvent } from 'react';

const listeners = [];

// Escape stands for Android's Back. Only the newest listener hears it.
export function useBack(isActive, onBack) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return undefined;
    const listener = (event) =>
      event.key === 'Escape' && listeners[listeners.length - 1] === listener && handle();
    listeners.push(listener);
    document.addEventListener('keydown', listener, true);
    return () => {
      listeners.splice(listeners.indexOf(listener), 1);
      document.removeEventListener('keydown', listener, true);
    };
  }, [isActive]);
}
