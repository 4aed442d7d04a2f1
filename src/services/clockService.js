export const clockService = {
  now: () => Date.now(),
  // Changing the device's clock does not move this one.
  steadyNow: () => performance.now(),
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
