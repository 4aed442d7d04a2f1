import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../config/limits';

const pad = (number) => String(number).padStart(2, '0');

export function formatClock(seconds) {
  const whole = Math.floor(seconds);
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return hours ? `${hours}:${pad(minutes)}:${pad(whole % 60)}` : `${minutes}:${pad(whole % 60)}`;
}

export const UNIT_MS = {
  year: 365 * DAY_MS,
  month: 30 * DAY_MS,
  week: 7 * DAY_MS,
  day: DAY_MS,
  hour: HOUR_MS,
  minute: MINUTE_MS,
  second: SECOND_MS,
};
const UNITS = Object.entries(UNIT_MS).filter(([, ms]) => ms >= MINUTE_MS);

// In its largest whole unit.
export function ageOf(time, now) {
  const [ageUnit = 'now', size] = UNITS.find(([, ms]) => now - time >= ms) ?? [];
  return { ageUnit, ageCount: size && Math.floor((now - time) / size) };
}

export const formatAge = ({ ageUnit, ageCount }, t) => t(`age.${ageUnit}`, { count: ageCount });

export const formatDateTime = (time) =>
  new Date(time).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });

export const formatTimeOfDay = (ms) =>
  new Date(ms).toLocaleTimeString(undefined, { timeStyle: 'short', timeZone: 'UTC' });

// `day` is counted from 1970.
export const formatDay = (day) =>
  new Date(day * DAY_MS).toLocaleDateString(undefined, { day: 'numeric', month: 'short', timeZone: 'UTC' });

export function formatLength(seconds, t) {
  const minutes = Math.round(seconds / 60);
  if (!minutes && seconds > 0) return t('time.underAMinute');
  return minutes < 60
    ? t('time.minutes', { count: minutes })
    : t('time.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export const formatDate = (time) => new Date(time).toLocaleDateString(undefined, { dateStyle: 'long' });
