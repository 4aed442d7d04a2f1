import { DAY_MS, HOUR_MS, MINUTE_MS, MORE_TIME_SEC, SECOND_MS } from '../../config/limits';

// Day 0 was a Thursday.
const WEEKEND = [2, 3];
export const NO_END = 7 * DAY_MS;

export const dayOf = (localTime) => Math.floor(localTime / DAY_MS);

export const hasTimeLimit = ({ dailyMinutes, weekendMinutes, allowedHours }) =>
  Boolean(dailyMinutes || weekendMinutes || allowedHours);

// How long the allowed hours go on, which is 0 outside them. They may run past midnight.
function hoursLeftMs(allowedHours, localTime) {
  if (!allowedHours) return NO_END;
  const within = (ms) => ((ms % DAY_MS) + DAY_MS) % DAY_MS;
  const [from, to] = [allowedHours.from * MINUTE_MS, allowedHours.to * MINUTE_MS];
  return Math.max(0, (within(to - from) || DAY_MS) - within(localTime - from));
}

// What a child may still play: `playMs` of video, within `forMs` from now. `share` is the part of the day's time
// that is left. A parent's gift of time lasts until `grantedUntilSec` have been used that day, whatever the hour.
export function allowanceOf(preferences, { usedSec, grantedUntilSec }, localTime) {
  const { dailyMinutes, weekendMinutes, allowedHours } = preferences;
  const minutes = WEEKEND.includes(dayOf(localTime) % 7) ? (weekendMinutes ?? dailyMinutes) : dailyMinutes;
  const usual = {
    playMs: minutes ? Math.max(0, minutes * MINUTE_MS - usedSec * SECOND_MS) : NO_END,
    forMs: hoursLeftMs(allowedHours, localTime),
  };
  const grantedMs = (grantedUntilSec - usedSec) * SECOND_MS;
  const isGranted = grantedMs > Math.min(usual.playMs, usual.forMs);
  const { playMs, forMs } = isGranted ? { playMs: grantedMs, forMs: NO_END } : usual;
  const leftMs = Math.min(playMs, forMs);
  const wholeMs = isGranted ? MORE_TIME_SEC * SECOND_MS : minutes * MINUTE_MS || HOUR_MS;
  return {
    playMs,
    forMs,
    leftSec: Math.round(leftMs / SECOND_MS),
    share: Math.min(1, leftMs / wholeMs),
    isOutsideHours: forMs === 0,
  };
}
