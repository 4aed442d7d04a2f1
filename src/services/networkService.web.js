const EVENTS = ['online', 'offline'];

// NetInfo's browser version listens to navigator.connection alone, which misses these events.
export const networkService = {
  watch(onChange) {
    const report = () => onChange(navigator.onLine);
    EVENTS.forEach((name) => window.addEventListener(name, report));
    report();
    return () => EVENTS.forEach((name) => window.removeEventListener(name, report));
  },
};
