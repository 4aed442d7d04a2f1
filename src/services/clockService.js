import { MINUTE_MS } from '../config/limits';

export const clockService = {
  now: () => Date.now(),
  // Changing the device's clock does not move this one.
  steadyNow: () => performance.now(),
  // How far local time is ahead of UTC.
  zoneOffsetMs: () => -new Date().getTimezoneOffset() * MINUTE_MS,
  after(ms, action) {
    const timer = setTimeout(action, ms);
    return () => clearTimeout(timer);
  },
};
