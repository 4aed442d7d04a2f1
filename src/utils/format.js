import { DAY_MS, HOUR_MS, MINUTE_MS } from '../config/limits';

const pad = (number) => String(number).padStart(2, '0');

export function formatClock(seconds) {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return hours ? `${hours}:${pad(minutes)}:${pad(whole % 60)}` : `${minutes}:${pad(whole % 60)}`;
}

const UNITS = [
  ['year', 365 * DAY_MS],
  ['month', 30 * DAY_MS],
  ['week', 7 * DAY_MS],
  ['day', DAY_MS],
  ['hour', HOUR_MS],
  ['minute', MINUTE_MS],
];

// In its largest whole unit.
export function ageOf(time, now) {
  const [ageUnit = 'now', size] = UNITS.find(([, ms]) => now - time >= ms) ?? [];
  return { ageUnit, ageCount: size && Math.floor((now - time) / size) };
}

export const formatAge = ({ ageUnit, ageCount }, t) => t(`age.${ageUnit}`, { count: ageCount });
