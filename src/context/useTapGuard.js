import { useApp } from './appContext';

// Gives a function that wraps a press handler, so that the second tap of a double tap does not reach it.
export function useTapGuard() {
  const { taps } = useApp();
  return (onPress, isRepeatable) => (event) => {
    const time = event?.nativeEvent?.timestamp ?? event?.timeStamp;
    if (taps.accept(time, isRepeatable)) onPress?.();
  };
}
