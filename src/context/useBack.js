import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

// Android's Back. The newest listener is asked first.
export function useBack(isActive, onBack) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
