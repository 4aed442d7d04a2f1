const EVENTS = ['error', 'unhandledrejection'];

export const errorService = {
  print(error) {
    // eslint-disable-next-line no-console -- Only in a development build.
    if (__DEV__) console.warn(error);
  },
  watchUncaught(onError) {
    const report = (event) => onError(event.error ?? event.reason ?? event.message);
    EVENTS.forEach((name) => window.addEventListener(name, report));
    return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
  },
};
